import { type ApiClient, ApiError, type components, sendRequest } from '@hoofnote/api-client';

import { countUnsyncedData, type UnsyncedCounts } from '@/lib/database/unsyncedData';

import { requireAccount } from './appContext';
import { eraseAccount, expireSession } from './sessionThunks';
import type { AppThunk } from './types';

/** Ends the session if the server refuses its token, as sync does. Rejects with every failure. */
function sendAccountRequest(request: (api: ApiClient) => Promise<unknown>): AppThunk {
  return async (dispatch, _getState, context) => {
    const account = requireAccount(context);
    try {
      await request(account.api);
    } catch (error) {
      const kind = error instanceof ApiError && context.account === account ? error.failure.kind : null;
      if (kind === 'sessionExpired') await dispatch(expireSession());
      if (kind === 'accountDeleted') await dispatch(eraseAccount({ reason: 'accountDeleted' }));
      throw error;
    }
  };
}

export function changePassword(body: components['schemas']['PasswordChange']): AppThunk {
  return sendAccountRequest((api) => sendRequest((signal) => api.PUT('/account/password', { body, signal })));
}

/** The phone's copy is erased only after the server has confirmed. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, context) => {
    await dispatch(sendAccountRequest((api) => sendRequest((signal) => api.DELETE('/account', { signal }))));
    // A sync that ran meanwhile may have erased it already.
    if (context.account) await dispatch(eraseAccount({ reason: 'accountDeleted' }));
  };
}

export function readUnsyncedCounts(): AppThunk<Promise<UnsyncedCounts>> {
  return (_dispatch, _getState, context) => countUnsyncedData(requireAccount(context).database);
}
