import { type CalendarDate, toCalendarDate } from '@hoofnote/domain/calendar';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ isOnline: true, today: toCalendarDate(new Date()) }),
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    dayChecked(state, { payload: today }: PayloadAction<CalendarDate>) {
      state.today = today;
    },
  },
});

export const { connectivityChanged, dayChecked } = deviceSlice.actions;
export const appForegrounded = createAction('device/appForegrounded');
export const appBackgrounded = createAction('device/appBackgrounded');
