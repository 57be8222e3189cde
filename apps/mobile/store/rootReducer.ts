import { combineSlices } from '@reduxjs/toolkit';

import { deviceSlice } from './deviceSlice';
import { draftSlice } from './draftSlice';
import { journalApi } from './queries/journalApi';
import { remoteApi } from './queries/remoteApi';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';
import { toastSlice } from './toastSlice';

export const rootReducer = combineSlices(
  sessionSlice,
  deviceSlice,
  draftSlice,
  syncSlice,
  toastSlice,
  journalApi,
  remoteApi,
);
