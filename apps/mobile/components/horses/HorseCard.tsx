import { getDueStatus } from '@hoofnote/domain/dueStatus';
import { describeBuild } from '@hoofnote/domain/horseProfile';
import { getDueTitle } from '@hoofnote/domain/labels';
import { joinDetails } from '@hoofnote/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DueBadge } from '@/components/due/DueBadge';
import { BackupBadge } from '@/components/sync/BackupBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { EVENT_ICONS } from '@/constants/icons';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import type { HorseItem } from '@/hooks/useHorsesScreen';
import { useToday } from '@/hooks/useToday';

import { HorsePicture } from './HorsePicture';
import { HorseSilhouette } from './HorseSilhouette';

export function HorseCard({ horse }: { horse: HorseItem }): ReactElement {
  const today = useToday();
  const { name, nextDueItem } = horse;
  const details = describeBuild(horse, today);
  const dueTitle = nextDueItem ? getDueTitle(nextDueItem) : 'Nothing scheduled';

  return (
    <Touchable
      accessibilityLabel={joinDetails(
        name,
        details,
        dueTitle,
        nextDueItem && getDueStatus(nextDueItem.nextDueDate, today).label,
      )}
      onPress={() => router.navigate(ROUTES.horse({ id: horse.id }))}
    >
      <Card isFlush>
        <HorsePicture
          color={horse.color}
          photoUri={horse.photoUri}
          style={styles.picture}
          silhouette={<HorseSilhouette bottom={-2} />}
        >
          <AppText variant="compactTitle" color="onHeader">
            {name}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="onHeader">
              {details}
            </AppText>
          )}
        </HorsePicture>
        <ListRow
          title={dueTitle}
          titleColor={nextDueItem ? 'onSurface' : 'onSurfaceMuted'}
          leading={
            <Icon name={nextDueItem ? EVENT_ICONS[nextDueItem.type].icon : 'calendar-blank-outline'} />
          }
          badge={nextDueItem && <DueBadge dueDate={nextDueItem.nextDueDate} />}
        >
          <BackupBadge recordId={horse.id} />
        </ListRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: 124, justifyContent: 'flex-end', padding: SPACING.lg, paddingBottom: SPACING.md },
});
