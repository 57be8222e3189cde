import { reconcileReminders, type ReminderStatus } from '@/lib/reminders/reconcileReminders';

import { journalApi, readDatabase } from './journalApi';

export const { useGetReminderStatusQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    // Reconciling is idempotent. Reading through it shows only what the phone accepted, and a retry repairs a failure.
    getReminderStatus: build.query<ReminderStatus, void>({
      queryFn: readDatabase((database, _argument, { services }) =>
        reconcileReminders(services.notifier, database),
      ),
      providesTags: ['reminder'],
      keepUnusedDataFor: 0,
    }),
  }),
});
