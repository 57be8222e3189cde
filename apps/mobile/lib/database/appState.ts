/** Single values of an account, stored as JSON. */
import type { Settings, User } from '@hoofnote/domain/records';

import type { Sql } from './database';

interface AppState {
  /** The server's user, with the settings that are still in the outbox applied. */
  user: User;
  /** The same without them, for discarding a refused setting. */
  serverUser: User;
  /** Settings that this phone changed last, for sending them again to a server restored from a backup. */
  acknowledgedSettings: Settings;
  cursor: string;
  /** The outbox waits while a pull from the start determines which records the server lacks. */
  isReconciling: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
  lastSyncedAt: string;
  /** The device's time zone at the last check. */
  deviceTimeZone: string;
}

export async function readAppState<Key extends keyof AppState>(
  sql: Sql,
  key: Key,
): Promise<AppState[Key] | null> {
  const [row] = await sql.query<{ value: string }>('SELECT value FROM app_state WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as AppState[Key] | null) : null;
}

export async function writeAppState<Key extends keyof AppState>(
  sql: Sql,
  key: Key,
  value: AppState[Key] | null,
): Promise<void> {
  await sql.query('INSERT OR REPLACE INTO app_state VALUES (?, ?)', [key, JSON.stringify(value)]);
}
