import { formatCalendarDate, formatDate } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { EVENT_ICONS } from '@/constants/icons';
import { ROUTES } from '@/constants/routes';
import { useToday } from '@/hooks/useToday';
import type { DueItem } from '@/lib/database/dueItems';

import { DueBadge } from './DueBadge';

export function DueItemCard({ item }: { item: DueItem }): ReactElement {
  const today = useToday();
  return (
    <RowCard>
      <ListRow
        title="Due"
        subtitle={formatCalendarDate(item.nextDueDate, 'EEEE d MMMM')}
        leading={<IconTile {...EVENT_ICONS[item.type]} />}
        badge={<DueBadge dueDate={item.nextDueDate} />}
      />
      <ListRow
        title="Last time"
        subtitle={joinDetails(
          formatDate(item.date, today),
          item.providerName,
          item.shoeType,
          item.product,
          item.notes,
        )}
        leading={<IconTile icon="history" tone="primary" />}
        onPress={() => router.navigate(ROUTES.healthEventForm({ id: item.id }))}
      />
      <ListRow
        title={item.horseName}
        subtitle="Profile and history"
        leading={<IconTile icon="horse-variant" tone="teal" />}
        onPress={() => router.navigate(ROUTES.horse({ id: item.horseId }))}
      />
    </RowCard>
  );
}
