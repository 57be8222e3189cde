import { describeFailure } from '@/lib/forms/failureMessages';
import type { RecordChange } from '@/lib/database/changes';
import { saveRecords } from '@/store/recordThunks';
import { type Toast, toastShown } from '@/store/toastSlice';

import { useAppDispatch } from './useStore';

/** For a one-tap change outside a form: saves, then shows `toast`, or the failure in its place. */
export function useQuickSave(): (changes: RecordChange[], toast: Toast) => void {
  const dispatch = useAppDispatch();
  return (changes, toast) => {
    dispatch(saveRecords(changes)).then(
      () => dispatch(toastShown(toast)),
      (error: unknown) => dispatch(toastShown({ message: describeFailure(error) })),
    );
  };
}
