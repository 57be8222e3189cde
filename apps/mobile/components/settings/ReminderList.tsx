import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatRelativeDate, formatTime } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { EVENT_ICONS } from '@/constants/icons';
import { ROUTES } from '@/constants/routes';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { PlannedReminder } from '@/lib/reminders/reconcileReminders';

export function ReminderList({ reminders }: { reminders: PlannedReminder[] }): ReactElement {
  const today = useToday();
  const { uses24HourClock } = useLocale();

  function formatFireTime(fireAt: string): string {
    return `${formatRelativeDate(toCalendarDate(fireAt), today)}, ${formatTime(new Date(fireAt), uses24HourClock)}`;
  }

  return (
    <RowCard>
      {reminders.length === 0 && (
        <ListRow
          title="No reminders yet"
          subtitle="Log care with a next due date to get one."
          leading={<IconTile icon="bell-outline" tone="primary" />}
        />
      )}
      {reminders.map(({ id, eventId, eventType, title, fireAt, isOverdueNotice }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={joinDetails(formatFireTime(fireAt), isOverdueNotice && 'If overdue')}
          leading={<IconTile {...EVENT_ICONS[eventType]} />}
          onPress={() => router.navigate(ROUTES.dueItem({ id: eventId }))}
        />
      ))}
    </RowCard>
  );
}
