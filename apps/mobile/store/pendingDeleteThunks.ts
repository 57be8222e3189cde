import type { LimitedType } from '@hoofnote/domain/plans';

import { requireFreeSlot } from '@/lib/database/planUsage';

import { requireAccount } from './appContext';
import { saveRecords } from './recordThunks';
import { toastEnded } from './toastSlice';
import type { AppThunk } from './types';

/**
 * Ends the offer of Undo and saves its delete, if one is pending. The toast's listener saves it again later, which
 * changes nothing after a success and reports a failure.
 */
export function commitPendingDelete(): AppThunk {
  return async (dispatch, getState) => {
    const toast = getState().toast.current;
    if (!toast?.pendingDelete) return;
    dispatch(toastEnded(toast.id));
    await dispatch(saveRecords([{ action: 'delete', ...toast.pendingDelete }]));
  };
}

/** Commits a pending delete of `type`. Rejects with `PlanLimitError` if the plan still has no slot for that type. */
export function reclaimFreeSlot(type: LimitedType): AppThunk {
  return async (dispatch, getState, context) => {
    if (getState().toast.current?.pendingDelete?.type === type) await dispatch(commitPendingDelete());
    await requireFreeSlot(requireAccount(context).database, type, new Date());
  };
}
