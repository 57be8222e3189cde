import { useGetReminderStatusQuery } from '@/store/queries/reminderQueries';
import { requestReminderPermission } from '@/store/reminderThunks';
import { toastShown } from '@/store/toastSlice';

import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useAppDispatch } from './useStore';
import { useUser } from './useUser';

const MANUAL_STEPS_MESSAGE = 'Allow notifications for Hoofnote in your phone’s settings.';

interface ReminderProblem {
  title: string;
  message: string;
  actionLabel: string;
  resolve: () => void;
}

/** What keeps this phone from showing the reminders that the user has turned on, or null. */
export function useReminderProblem(): ReminderProblem | null {
  const dispatch = useAppDispatch();
  const openSystemSettings = useOpenSystemSettings(MANUAL_STEPS_MESSAGE);
  const { reminderEnabled } = useUser();
  const { data: status, isError, refetch } = useGetReminderStatusQuery();

  function showManualSteps(): void {
    dispatch(toastShown({ message: MANUAL_STEPS_MESSAGE }));
  }

  if (!reminderEnabled) return null;
  if (isError) {
    return {
      title: 'Couldn’t set your reminders',
      message: 'Some may not arrive on this phone. The Dashboard still shows what’s due.',
      actionLabel: 'Try again',
      resolve: () => void refetch(),
    };
  }
  if (status?.permission === 'denied') {
    return {
      title: 'Notifications are off',
      message: 'This phone blocks Hoofnote’s reminders. The Dashboard still shows what’s due.',
      actionLabel: 'Open system settings',
      resolve: openSystemSettings,
    };
  }
  if (status?.permission === 'undetermined') {
    return {
      title: 'Reminders need your permission',
      message: 'Hoofnote only notifies you about care that’s due.',
      actionLabel: 'Allow notifications',
      resolve: () => void dispatch(requestReminderPermission()).catch(showManualSteps),
    };
  }
  return null;
}
