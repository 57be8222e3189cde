import type { ApiClient } from '@hoofnote/api-client';

import type { Database } from '@/lib/database/database';
import type { Services } from '@/lib/services/services';
import type { SyncEngine } from '@/lib/sync/syncEngine';

/** The open resources of the signed-in account. */
export interface Account {
  userId: string;
  api: ApiClient;
  database: Database;
  syncEngine: SyncEngine;
  disconnectSocket: () => void;
}

/** The `extra` argument of thunks, queries and listeners. */
export interface AppContext {
  services: Services;
  publicApi: ApiClient;
  account: Account | null;
}

export function requireAccount({ account }: AppContext): Account {
  if (!account) throw new Error('No account is open.');
  return account;
}
