import type { SecureStore } from '../services/services';

const SESSION_KEY = 'session';

interface StoredSession {
  userId: string;
  email: string;
  /** Null once the server has refused the token. The account's records stay on the phone. */
  token: string | null;
  refreshedAt: number;
}

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  return JSON.parse((await secureStore.getItemAsync(SESSION_KEY)) ?? 'null') as StoredSession | null;
}

export function writeStoredSession(secureStore: SecureStore, session: StoredSession): Promise<void> {
  return secureStore.setItemAsync(SESSION_KEY, JSON.stringify(session));
}

export function deleteStoredSession(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItemAsync(SESSION_KEY);
}
