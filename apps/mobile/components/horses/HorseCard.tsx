import { getDueStatus } from '@hoofnote/domain/dueStatus';
import { getDueTitle } from '@hoofnote/domain/labels';
import type { Horse } from '@hoofnote/domain/records';
import { formatCount, joinDetails } from '@hoofnote/domain/text';
import { formatHeight } from '@hoofnote/domain/units';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { useToday } from '@/hooks/useToday';
import type { DueItem } from '@/lib/database/dueItems';

import { HorsePicture } from './HorsePicture';

export function HorseCard({ horse, nextDueItem }: { horse: Horse; nextDueItem?: DueItem }): ReactElement {
  const today = useToday();
  const { name, breed, heightHands, birthYear } = horse;
  const age = birthYear !== null && formatCount(parseInt(today) - birthYear, 'year');
  const details = joinDetails(breed, heightHands !== null && formatHeight(heightHands), age);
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
          silhouette={
            <View style={styles.silhouette}>
              <Icon name="horse" size={120} color="onHeader" />
            </View>
          }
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
  silhouette: { position: 'absolute', right: SPACING.lg, bottom: -2, opacity: 0.2 },
});
