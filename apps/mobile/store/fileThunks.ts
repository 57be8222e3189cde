import type { Units } from '@hoofnote/domain/records';

import { removeUpload, setUploadRefusal } from '@/lib/database/fileUploads';
import type { HealthEventFilter } from '@/lib/database/healthEvents';
import { type ExportReference, loadExport, type SavedExport, saveExport } from '@/lib/export/exportFiles';
import { getDocumentDirectory } from '@/lib/files/filePaths';
import { storePickedPhoto } from '@/lib/files/photos';
import { printHealthSummary } from '@/lib/summary/healthSummary';

import { requireFileContext } from './fileContext';
import { commitPendingDelete } from './pendingDeleteThunks';
import { UPLOADS_TAG } from './queries/fileQueries';
import { journalApi } from './queries/journalApi';
import { syncNow } from './recordThunks';
import type { AppDispatch, AppThunk } from './types';

/** Files are transferred after each sync. */
function startUploads(dispatch: AppDispatch): void {
  dispatch(journalApi.util.invalidateTags([UPLOADS_TAG]));
  void dispatch(syncNow());
}

/** Resolves with the `photoUri` of the picked photo at `uri`. */
export function addPhoto(uri: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, context) =>
    storePickedPhoto(requireFileContext(context), context.services.createId(), uri);
}

export function retryUpload(id: string): AppThunk {
  return async (dispatch, _getState, context) => {
    await setUploadRefusal(requireFileContext(context).database, id, null);
    startUploads(dispatch);
  };
}

/** Resolves with null when no event matches `filter`. */
export function createExport(filter: HealthEventFilter, units: Units): AppThunk<Promise<SavedExport | null>> {
  return async (dispatch, getState, context) => {
    await dispatch(commitPendingDelete());
    const options = { id: context.services.createId(), filter, units, today: getState().device.today };
    const savedExport = await saveExport(requireFileContext(context), options);
    startUploads(dispatch);
    return savedExport;
  };
}

export function shareExport(reference: ExportReference): AppThunk {
  return async (_dispatch, _getState, context) =>
    context.services.shareFile(await loadExport(requireFileContext(context), reference));
}

/** Deletes an export that the server refused. */
export function deleteLocalExport(id: string): AppThunk {
  return async (dispatch, _getState, context) => {
    const { userId, database, files } = requireFileContext(context);
    await removeUpload(database, id);
    dispatch(journalApi.util.invalidateTags([UPLOADS_TAG]));
    await files.deleteEntry(getDocumentDirectory(userId), id);
  };
}

export function shareHealthSummary(horseId: string, units: Units): AppThunk {
  return async (dispatch, getState, context) => {
    await dispatch(commitPendingDelete());
    const options = { id: context.services.createId(), horseId, units, today: getState().device.today };
    await context.services.shareFile(await printHealthSummary(requireFileContext(context), options));
  };
}
