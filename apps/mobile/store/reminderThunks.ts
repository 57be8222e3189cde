import { reconcileReminders, type ReminderStatus } from '@/lib/reminders/reconcileReminders';

import { journalApi } from './queries/journalApi';
import type { AppThunk } from './types';

/** Resolves with null if no account is open or the run failed. Settings shows a failure, and the next trigger retries. */
export function updateReminders(options?: {
  shouldRenew: boolean;
}): AppThunk<Promise<ReminderStatus | null>> {
  return async (dispatch, _getState, { account, services }) => {
    if (!account) return null;
    const status = await reconcileReminders(services.notifier, account.database, options).catch(() => null);
    dispatch(journalApi.util.invalidateTags(['reminder']));
    return status;
  };
}

export function requestReminderPermission(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.notifier.requestPermission();
    await dispatch(updateReminders());
  };
}
