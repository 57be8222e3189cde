import { type components, sendRequest } from '@hoofnote/api-client';

import { getDatabaseName, openAccountDatabase } from '@/lib/database/accountDatabase';
import { readAppState } from '@/lib/database/appState';
import type { Database } from '@/lib/database/database';
import { getUser, storeServerUser } from '@/lib/database/user';
import type { Services } from '@/lib/services/services';
import { deleteStoredSession, readStoredSession, writeStoredSession } from '@/lib/session/storedSession';
import { storeClockOffset } from '@/lib/sync/clockSkew';

import { closeAccount, connectWithToken, openAccount } from './accountResources';
import { requireAccount } from './appContext';
import { signedOut, type SignedOutDetails } from './sessionSlice';
import type { AppThunk } from './types';

const REFRESH_INTERVAL_MS = 24 * 60 * 60_000;

type Session = components['schemas']['Session'];

function storeSession({ secureStore }: Services, { token, user }: Session): Promise<void> {
  return writeStoredSession(secureStore, {
    userId: user.id,
    email: user.email,
    token,
    refreshedAt: Date.now(),
  });
}

/** Opens the stored account without the network. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      const session = await readStoredSession(services.secureStore);
      if (!session) return void dispatch(signedOut({}));
      if (!session.token) return void dispatch(signedOut({ reason: 'sessionExpired', email: session.email }));
      const database = await openAccountDatabase(services, session.userId);
      const user = await readAppState(database, 'user');
      if (user) return await dispatch(openAccount(database, user, session.token));
      // The iOS keychain outlives a reinstall, and the database does not.
      await database.close();
      dispatch(signedOut({}));
    } catch {
      dispatch(signedOut({ reason: 'storageFailed' }));
    }
  };
}

/** Opens the account of a `session` that the server just issued. */
export function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, { services }) => {
    async function initialize(database: Database): Promise<void> {
      await database.runTransaction(async (transaction) => {
        await storeServerUser(transaction, session.user);
        await storeClockOffset(transaction, new Date(session.serverTime), new Date());
      });
      await storeSession(services, session);
    }
    const database = await openAccountDatabase(services, session.user.id, initialize);
    await dispatch(openAccount(database, await getUser(database), session.token));
  };
}

/** Renews the token at most once a day. A failure is left to the next attempt, and to sync for reporting. */
export function refreshSession(): AppThunk {
  return async (_dispatch, _getState, context) => {
    const { account, services } = context;
    const stored = await readStoredSession(services.secureStore);
    if (!account || !stored || Math.abs(Date.now() - stored.refreshedAt) < REFRESH_INTERVAL_MS) return;
    const session = await sendRequest((signal) => account.api.POST('/auth/refresh', { signal })).catch(
      () => null,
    );
    if (!session || context.account !== account) return;
    account.disconnectSocket();
    Object.assign(account, connectWithToken(services, session.token, account.syncEngine));
    await storeSession(services, session);
  };
}

/** The records and the outbox stay on the phone for the next sign-in. */
export function expireSession(): AppThunk {
  return async (dispatch, getState, { services }) => {
    await dispatch(closeAccount({ reason: 'sessionExpired', email: getState().session.user?.email }));
    const session = await readStoredSession(services.secureStore);
    if (session) await writeStoredSession(services.secureStore, { ...session, token: null });
  };
}

/** Removes the phone's copy of the account. */
export function eraseAccount(details: SignedOutDetails): AppThunk {
  return async (dispatch, _getState, context) => {
    const { services } = context;
    const { userId } = requireAccount(context);
    try {
      await dispatch(closeAccount(details));
      await services.deleteDatabase(getDatabaseName(userId));
      await services.files.deleteAccountFiles(userId);
    } finally {
      // With the token and the database both left, the next launch would open the account again.
      await deleteStoredSession(services.secureStore);
    }
  };
}

/** Does not wait for the server: offline, the session is left to expire. */
export function signOut(): AppThunk {
  return (dispatch, _getState, context) => {
    const { api } = requireAccount(context);
    sendRequest((signal) => api.POST('/auth/logout', { signal })).catch(() => undefined);
    return dispatch(eraseAccount({}));
  };
}
