import { isAnyOf } from '@reduxjs/toolkit';

import type { RecordChange } from '@/lib/database/changes';
import { describeFailure } from '@/lib/forms/failureMessages';

import { appBackgrounded } from '../deviceSlice';
import { saveRecords } from '../recordThunks';
import { signedOut } from '../sessionSlice';
import { deleteCancelled, toastEnded, toastShown, undoPressed } from '../toastSlice';
import type { StartListening } from '../types';

const TOAST_DURATION_MS = 5_000;

export function addToastListeners(startListening: StartListening): void {
  startListening({
    actionCreator: toastShown,
    async effect({ payload: { id, pendingDelete, undoChanges = [] } }, { dispatch, take }) {
      // Leaving the app ends the toast, because a suspended app may never run its timer.
      const ending = await take(
        isAnyOf(undoPressed, toastShown, appBackgrounded, signedOut),
        TOAST_DURATION_MS,
      );
      if (signedOut.match(ending?.[0])) return;
      const isUndone = undoPressed.match(ending?.[0]);
      dispatch(toastEnded(id));

      const deletes: RecordChange[] = pendingDelete ? [{ action: 'delete', ...pendingDelete }] : [];
      const changes = isUndone ? undoChanges : deletes;
      if (isUndone && pendingDelete) dispatch(deleteCancelled(pendingDelete.id));
      if (changes.length === 0) return;
      try {
        await dispatch(saveRecords(changes));
      } catch (error) {
        if (pendingDelete) dispatch(deleteCancelled(pendingDelete.id));
        dispatch(toastShown({ message: describeFailure(error) }));
      }
    },
  });
}
