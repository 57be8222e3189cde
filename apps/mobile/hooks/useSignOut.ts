import { formatCount, joinNames } from '@hoofnote/domain/text';

import type { UnsyncedCounts } from '@/lib/database/unsyncedData';
import { readUnsyncedCounts } from '@/store/accountThunks';
import { signOut } from '@/store/sessionThunks';

import { useAction } from './useAction';
import { type Confirmation, useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';

function buildConfirmation({ changeCount, photoCount }: UnsyncedCounts): Confirmation {
  const losses = [
    ...(changeCount > 0 ? [formatCount(changeCount, 'change')] : []),
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
  ];
  if (losses.length === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your records are backed up. They leave this phone, and its reminders stop, until you sign in again.',
      confirmLabel: 'Sign out of this phone',
    };
  }
  return {
    title: 'Not everything is backed up',
    message: `If you sign out now, you lose ${joinNames(losses)} that only this phone has. To keep everything, stay signed in and open Backup.`,
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
  };
}

export function useSignOut(): { requestSignOut: () => void; errorMessage: string | null } {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { run, errorMessage } = useAction();

  async function confirmAndSignOut(): Promise<void> {
    const counts = await dispatch(readUnsyncedCounts());
    if (await confirm(buildConfirmation(counts))) await dispatch(signOut());
  }

  return { requestSignOut: () => run(confirmAndSignOut), errorMessage };
}
