import type { HealthEventFilter } from '@/lib/database/healthEvents';
import { describeUploadRefusal } from '@/lib/files/uploadMessages';
import { createExport, shareExport } from '@/store/fileThunks';
import { toastShown } from '@/store/toastSlice';

import { type ShareButtonState, useShareAction } from './useShareAction';
import { useAppDispatch } from './useStore';
import { useUser } from './useUser';

export function useExportButton(filter: HealthEventFilter): ShareButtonState {
  const dispatch = useAppDispatch();
  const { units } = useUser();

  /** Resolves with the outcome in the user's words, after the share sheet has closed. */
  async function exportEvents(): Promise<string> {
    const savedExport = await dispatch(createExport(filter, units));
    if (!savedExport) {
      const isFiltered = Object.values(filter).some(Boolean);
      return isFiltered ? 'Nothing to export with these filters.' : 'Log a health event first, then export.';
    }
    await dispatch(shareExport(savedExport));
    return savedExport.refusal
      ? describeUploadRefusal('This export', savedExport.refusal)
      : 'Saved. Find it again under Recent exports.';
  }

  return useShareAction('export', async () => void dispatch(toastShown({ message: await exportEvents() })));
}
