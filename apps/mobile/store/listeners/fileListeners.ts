import { Mutex } from 'async-mutex';

import { deleteAbandonedFiles, deleteUnusedPhotos } from '@/lib/files/fileCleanup';
import { transferFiles, type TransferObserver } from '@/lib/files/fileTransfers';
import { describeUploadRefusal } from '@/lib/files/uploadMessages';
import { getRetryDelayMs } from '@/lib/sync/backoff';

import { requireFileContext } from '../fileContext';
import { UPLOADS_TAG } from '../queries/fileQueries';
import { journalApi } from '../queries/journalApi';
import { remoteApi } from '../queries/remoteApi';
import { accountOpened, signedOut } from '../sessionSlice';
import { syncStatusChanged } from '../syncSlice';
import { toastShown } from '../toastSlice';
import type { AppDispatch, StartListening } from '../types';

function createTransferObserver(dispatch: AppDispatch): TransferObserver {
  return {
    onUploadEnded({ fileName, refusal }) {
      dispatch(journalApi.util.invalidateTags([UPLOADS_TAG]));
      dispatch(remoteApi.util.invalidateTags(['storedExports']));
      const subject = fileName === null ? 'Your horse’s new photo' : 'Your export';
      if (refusal) dispatch(toastShown({ message: describeUploadRefusal(subject, refusal) }));
    },
    onPhotoDownloaded: (id) => dispatch(journalApi.util.invalidateTags([{ type: 'file', id }])),
  };
}

export function addFileListeners(startListening: StartListening): void {
  const mutex = new Mutex();

  startListening({
    actionCreator: accountOpened,
    // A failed cleanup loses nothing, and the next start repeats it.
    effect: (_action, { extra }) => deleteAbandonedFiles(requireFileContext(extra)).catch(() => undefined),
  });

  // A finished sync shows that the server is reachable, and it follows every save, reconnect and remote change.
  startListening({
    predicate: (action) =>
      signedOut.match(action) || (syncStatusChanged.match(action) && action.payload.phase === 'idle'),
    async effect(_action, { dispatch, getState, extra, cancelActiveListeners, delay, signal }) {
      cancelActiveListeners();
      for (let failureCount = 1; extra.account && getState().device.isOnline; failureCount += 1) {
        const context = requireFileContext(extra);
        try {
          return await mutex.runExclusive(async () => {
            await deleteUnusedPhotos(context);
            await transferFiles(context, createTransferObserver(dispatch), signal);
          });
        } catch {
          await delay(getRetryDelayMs(failureCount));
        }
      }
    },
  });
}
