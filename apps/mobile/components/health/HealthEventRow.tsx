import { getSheddingClass } from '@hoofnote/domain/eggCounts';
import { formatDate } from '@hoofnote/domain/formatDates';
import { getEventTitle } from '@hoofnote/domain/labels';
import { joinDetails } from '@hoofnote/domain/text';
import { formatWeight } from '@hoofnote/domain/units';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupBadge } from '@/components/sync/BackupBadge';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { memoizeRow } from '@/components/ui/memoizeRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { EVENT_ICONS } from '@/constants/icons';
import { ROUTES } from '@/constants/routes';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';
import type { HealthEventItem } from '@/lib/database/healthEvents';

interface HealthEventRowProps {
  event: HealthEventItem;
  isHorseHidden?: boolean;
}

export const HealthEventRow = memoizeRow(function HealthEventRow({
  event,
  isHorseHidden,
}: HealthEventRowProps): ReactElement {
  const today = useToday();
  const money = useMoney();
  const { units } = useUser();
  const { eggsPerGram, weightKg, cost } = event;
  const eggCount = eggsPerGram !== null && `${getSheddingClass(eggsPerGram)} shedder, ${eggsPerGram} eggs/g`;
  const costText = cost === null ? undefined : money.format(cost);
  const figure = weightKg === null ? costText : formatWeight(weightKg, units);

  return (
    <SwipeToDelete type="healthEvent" id={event.id} message="Health event deleted">
      <ListRow
        title={joinDetails(getEventTitle(event), !isHorseHidden && event.horseName)}
        subtitle={joinDetails(
          formatDate(event.date, today),
          eggCount,
          event.shoeType,
          event.product,
          event.notes ?? event.providerName,
        )}
        isSubtitlePreview
        spokenDetails={figure}
        leading={<IconTile {...EVENT_ICONS[event.type]} />}
        badge={figure ? <AppText variant="button">{figure}</AppText> : null}
        onPress={() => router.navigate(ROUTES.healthEventForm({ id: event.id }))}
      >
        <BackupBadge recordId={event.id} />
      </ListRow>
    </SwipeToDelete>
  );
});
