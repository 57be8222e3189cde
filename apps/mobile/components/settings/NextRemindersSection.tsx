import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { ROUTES } from '@/constants/routes';
import { useUser } from '@/hooks/useUser';
import { useGetReminderStatusQuery } from '@/store/queries/reminderQueries';

import { ReminderList } from './ReminderList';

const PREVIEW_COUNT = 3;

export function NextRemindersSection(): ReactElement | null {
  const { reminderEnabled } = useUser();
  const { data: status, isError } = useGetReminderStatusQuery();
  if (!reminderEnabled || isError || status?.permission !== 'granted') return null;

  const { reminders } = status;
  const link = reminders.length > PREVIEW_COUNT && {
    detail: `See all ${reminders.length}`,
    onPressDetail: () => router.navigate(ROUTES.reminders),
  };
  return (
    <>
      <SectionHeader title="Next reminders" {...link} />
      <ReminderList reminders={reminders.slice(0, PREVIEW_COUNT)} />
    </>
  );
}
