import type { ExportReference } from '@/lib/export/exportFiles';
import { getErrorCode } from '@/lib/forms/failureMessages';
import { shareExport } from '@/store/fileThunks';
import { remoteApi } from '@/store/queries/remoteApi';
import { toastShown } from '@/store/toastSlice';

import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

interface ExportRow {
  share: () => void;
  isBusy: boolean;
  errorMessage: string | null;
}

export function useExportRow(reference: ExportReference): ExportRow {
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage } = useAction();

  async function share(): Promise<void> {
    try {
      await dispatch(shareExport(reference));
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') throw error;
      dispatch(toastShown({ message: 'That export has expired. Make a new one from Health.' }));
      dispatch(remoteApi.util.invalidateTags(['storedExports']));
    }
  }

  return { share: () => run(share), isBusy: isRunning, errorMessage };
}
