import { deleteAccount } from '@/store/accountThunks';

import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import type { FormSubmission } from './useRecordForm';
import { useAppDispatch } from './useStore';
import { useUser } from './useUser';

export function useDeleteAccountScreen(): { email: string; submission: FormSubmission } {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { email } = useUser();
  const { run, isRunning, errorMessage } = useAction();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `Everything in ${email} is deleted at once. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
    });
    if (isConfirmed) run(() => dispatch(deleteAccount()));
  }

  function submit(): void {
    if (!isRunning) void confirmAndDelete();
  }

  return { email, submission: { submit, isSaving: isRunning, errorMessage } };
}
