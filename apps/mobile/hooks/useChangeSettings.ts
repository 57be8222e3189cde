import type { Settings } from '@hoofnote/domain/records';

import { describeFailure } from '@/lib/forms/failureMessages';
import { changeSettings } from '@/store/recordThunks';
import { toastShown } from '@/store/toastSlice';

import { useAppDispatch } from './useStore';

/** Saves on the phone at once, and shows a failure as a toast. */
export function useChangeSettings(): (settings: Settings) => void {
  const dispatch = useAppDispatch();
  return (settings) => {
    dispatch(changeSettings(settings)).catch((error: unknown) =>
      dispatch(toastShown({ message: describeFailure(error) })),
    );
  };
}
