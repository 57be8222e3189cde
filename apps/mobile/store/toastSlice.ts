import type { RecordType } from '@hoofnote/domain/records';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordChange } from '@/lib/database/changes';

import { signedOut } from './sessionSlice';

export interface Toast {
  message: string;
  /** Undo saves these. */
  undoChanges?: RecordChange[];
  /** This record is deleted when the toast ends without Undo. */
  pendingDelete?: { type: RecordType; id: string };
}

interface ToastState {
  current: (Toast & { id: string }) | null;
  /** Records that lists hide, because their delete is pending or done. */
  hiddenIds: string[];
}

const initialState: ToastState = { current: null, hiddenIds: [] };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (toast: Toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer(state, { payload: toast }: PayloadAction<Toast & { id: string }>) {
        state.current = toast;
        if (toast.pendingDelete) state.hiddenIds.push(toast.pendingDelete.id);
      },
    },
    toastEnded(state, { payload: toastId }: PayloadAction<string>) {
      if (state.current?.id === toastId) state.current = null;
    },
    undoPressed(state) {
      state.current = null;
    },
    deleteCancelled(state, { payload: recordId }: PayloadAction<string>) {
      state.hiddenIds = state.hiddenIds.filter((id) => id !== recordId);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { toastShown, toastEnded, undoPressed, deleteCancelled } = toastSlice.actions;
