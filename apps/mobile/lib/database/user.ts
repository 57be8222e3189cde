import type { Settings, User } from '@hoofnote/domain/records';

import { readAppState, writeAppState } from './appState';
import type { Database, Sql } from './database';
import { clearRefusals, enqueueWrite, selectEntries } from './outbox';

export async function getUser(sql: Sql): Promise<User> {
  const user = await readAppState(sql, 'user');
  if (!user) throw new Error('app_state has no user row.');
  return user;
}

/** Stores the server's `user`, keeping the settings that this phone has changed and not yet sent. */
export async function storeServerUser(sql: Sql, user: User): Promise<void> {
  const previousUser = await readAppState(sql, 'user');
  if (previousUser?.proExpiresAt !== user.proExpiresAt) await clearRefusals(sql, 'plan_limit_reached');
  const entries = await selectEntries(sql, "WHERE target = 'setting' ORDER BY sequence");
  const pendingSettings = Object.assign({}, ...entries.map((entry) => entry.payload)) as Settings;
  await writeAppState(sql, 'serverUser', user);
  await writeAppState(sql, 'user', { ...user, ...pendingSettings });
}

/** Each setting gets its own entry, so that a refused one holds back no other. */
export function saveSettings(database: Database, settings: Settings): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeAppState(transaction, 'user', { ...(await getUser(transaction)), ...settings });
    for (const [name, value] of Object.entries(settings)) {
      await enqueueWrite(transaction, { target: 'setting', targetId: name, payload: { [name]: value } });
    }
  });
}
