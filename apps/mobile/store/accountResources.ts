/** Opens and closes the database, the sync engine and the socket of an account. */
import { type ApiClient, createApiClient } from '@hoofnote/api-client';
import type { User } from '@hoofnote/domain/records';

import type { Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';
import { SyncEngine } from '@/lib/sync/syncEngine';
import { createSyncTransport } from '@/lib/sync/transport';

import type { Account } from './appContext';
import { journalApi } from './queries/journalApi';
import { remoteApi } from './queries/remoteApi';
import { accountOpened, signedOut, type SignedOutDetails } from './sessionSlice';
import { createSyncObserver } from './syncObserver';
import type { AppThunk } from './types';

export function connectWithToken(
  services: Services,
  token: string,
  syncEngine: SyncEngine,
): Pick<Account, 'api' | 'disconnectSocket'> {
  return {
    api: createApiClient({ baseUrl: services.apiUrl, fetch: services.fetch, token }),
    disconnectSocket: services.subscribeToRevisions(token, () => void syncEngine.requestSync()),
  };
}

export function openAccount(database: Database, user: User, token: string): AppThunk {
  return async (dispatch, _getState, context) => {
    const transport = createSyncTransport((): ApiClient => account.api);
    const syncEngine = new SyncEngine(
      { database, transport, getDeviceTime: () => new Date(), createId: context.services.createId },
      createSyncObserver(dispatch),
    );
    const account = {
      userId: user.id,
      database,
      syncEngine,
      ...connectWithToken(context.services, token, syncEngine),
    };
    context.account = account;
    dispatch(journalApi.util.resetApiState());
    dispatch(remoteApi.util.resetApiState());
    dispatch(accountOpened(user));
  };
}

/** Shows Sign in. The account's database file stays as it is. */
export function closeAccount(details: SignedOutDetails): AppThunk {
  return async (dispatch, _getState, context) => {
    const { account } = context;
    context.account = null;
    dispatch(signedOut(details));
    account?.syncEngine.stop();
    account?.disconnectSocket();
    await account?.database.close();
  };
}
