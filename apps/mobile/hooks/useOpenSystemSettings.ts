import { toastShown } from '@/store/toastSlice';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Shows `failureMessage` as a toast if the system settings do not open. */
export function useOpenSystemSettings(failureMessage: string): () => void {
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  return () => void openSystemSettings().catch(() => dispatch(toastShown({ message: failureMessage })));
}
