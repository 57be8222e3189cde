import { isAnyOf } from '@reduxjs/toolkit';

import { clearReminders } from '@/lib/reminders/reconcileReminders';

import { appForegrounded } from '../deviceSlice';
import { requestReminderPermission, updateReminders } from '../reminderThunks';
import { accountOpened, signedOut, userChanged } from '../sessionSlice';
import { databaseChanged } from '../syncSlice';
import type { StartListening } from '../types';

export function addReminderListeners(startListening: StartListening): void {
  // Android allows a second prompt, which would otherwise follow a refusal at once.
  let hasRequestedPermission = false;

  startListening({
    actionCreator: accountOpened,
    async effect({ payload: user }, { dispatch, getOriginalState, extra: { services } }) {
      // Reconciling would leave the delivered notifications of an expired account on show.
      const expiredEmail = getOriginalState().session.signedOutDetails.email;
      if (expiredEmail && expiredEmail !== user.email) await clearReminders(services.notifier);
      await dispatch(updateReminders({ shouldRenew: true }));
    },
  });

  startListening({
    matcher: isAnyOf(appForegrounded, userChanged),
    async effect(_action, { dispatch }) {
      await dispatch(updateReminders());
    },
  });

  // The first due date prompts for permission, whether it was saved here or arrived by sync on a new phone.
  startListening({
    actionCreator: databaseChanged,
    async effect({ payload: changedTypes }, { dispatch }) {
      if (!changedTypes.includes('healthEvent') && !changedTypes.includes('horse')) return;
      const status = await dispatch(updateReminders());
      if (hasRequestedPermission || status?.permission !== 'undetermined' || status.reminders.length === 0)
        return;
      hasRequestedPermission = true;
      await dispatch(requestReminderPermission());
    },
  });

  // Reminders stay for as long as their records do. This also runs at a launch without an account, which
  // completes a sign-out that was interrupted.
  startListening({
    actionCreator: signedOut,
    async effect({ payload: { reason } }, { extra: { services } }) {
      if (reason !== 'sessionExpired' && reason !== 'storageFailed') await clearReminders(services.notifier);
    },
  });
}
