import { isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'lodash.isequal';

import { getUser } from '@/lib/database/user';

import { appForegrounded, connectivityChanged } from '../deviceSlice';
import { journalApi } from '../queries/journalApi';
import { syncNow } from '../recordThunks';
import { accountOpened, userChanged } from '../sessionSlice';
import { eraseAccount, expireSession, refreshSession } from '../sessionThunks';
import { databaseChanged, syncStatusChanged } from '../syncSlice';
import type { StartListening } from '../types';

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(accountOpened, appForegrounded, connectivityChanged),
    async effect(_action, { dispatch, getState }) {
      if (!getState().device.isOnline) return;
      await dispatch(syncNow());
      await dispatch(refreshSession());
    },
  });

  startListening({
    actionCreator: databaseChanged,
    async effect({ payload: changedTypes }, { dispatch, getState, extra }) {
      const { account } = extra;
      if (!account) return;
      dispatch(journalApi.util.invalidateTags([...changedTypes, 'outbox']));
      const user = await getUser(account.database);
      if (extra.account === account && !isEqual(user, getState().session.user)) dispatch(userChanged(user));
    },
  });

  startListening({
    actionCreator: syncStatusChanged,
    async effect({ payload: { phase } }, { dispatch, getState, condition, extra }) {
      if (phase === 'accountDeleted') await dispatch(eraseAccount({ reason: 'accountDeleted' }));
      if (phase !== 'sessionExpired') return;
      // Sign in would replace an open form, which can still be saved on the phone.
      const { account } = extra;
      if (getState().draftCount > 0) await condition((_action, state) => state.draftCount === 0);
      if (account && extra.account === account) await dispatch(expireSession());
    },
  });
}
