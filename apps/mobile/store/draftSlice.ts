import { createSlice } from '@reduxjs/toolkit';

/** Counts the forms that hold unsaved changes. */
export const draftSlice = createSlice({
  name: 'draftCount',
  initialState: 0,
  reducers: {
    draftStarted: (draftCount) => draftCount + 1,
    draftEnded: (draftCount) => draftCount - 1,
  },
});

export const { draftStarted, draftEnded } = draftSlice.actions;
