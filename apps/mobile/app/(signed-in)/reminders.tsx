import { MAX_PENDING_REMINDERS } from '@hoofnote/domain/reminders';
import type { ReactElement } from 'react';

import { ReminderList } from '@/components/settings/ReminderList';
import { ReminderProblemBanner } from '@/components/settings/ReminderProblemBanner';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGetReminderStatusQuery } from '@/store/queries/reminderQueries';

export default function RemindersScreen(): ReactElement {
  const { data: status, isLoading } = useGetReminderStatusQuery();
  return (
    <ScrollScreen header={<ScreenHeader title="Next reminders" subtitle="On this phone" />}>
      <ReminderProblemBanner />
      {isLoading && <Skeleton />}
      {status?.reminders.length === MAX_PENDING_REMINDERS && (
        <Notice
          text={`A phone holds ${MAX_PENDING_REMINDERS} reminders at a time. Later ones are added whenever you open Hoofnote.`}
        />
      )}
      {status && <ReminderList reminders={status.reminders} />}
    </ScrollScreen>
  );
}
