import { addCalendarDays, getStartOfDay, toCalendarDate } from '@hoofnote/domain/calendar';
import { isAnyOf } from '@reduxjs/toolkit';

import { readAppState, writeAppState } from '@/lib/database/appState';

import { appForegrounded, dayChecked } from '../deviceSlice';
import { changeSettings } from '../recordThunks';
import { accountOpened, signedOut } from '../sessionSlice';
import type { StartListening } from '../types';

export function addClockListeners(startListening: StartListening): void {
  // Moves "today" on at each midnight, so that an item turns overdue on a screen that stays open.
  startListening({
    matcher: isAnyOf(accountOpened, appForegrounded, signedOut),
    async effect(_action, { dispatch, getState, cancelActiveListeners, delay }) {
      cancelActiveListeners();
      while (getState().session.status === 'signedIn') {
        const today = toCalendarDate(new Date());
        dispatch(dayChecked(today));
        await delay(getStartOfDay(addCalendarDays(today, 1)).getTime() - Date.now());
      }
    },
  });

  // Only a change on this phone is sent, so two phones in different time zones do not overwrite each other in turn.
  startListening({
    matcher: isAnyOf(accountOpened, appForegrounded),
    async effect(_action, { dispatch, getState, extra: { account, services } }) {
      const { timeZone } = services.getLocale();
      if (!account || (await readAppState(account.database, 'deviceTimeZone')) === timeZone) return;
      if (getState().session.user?.timeZone !== timeZone) await dispatch(changeSettings({ timeZone }));
      await writeAppState(account.database, 'deviceTimeZone', timeZone);
    },
  });
}
