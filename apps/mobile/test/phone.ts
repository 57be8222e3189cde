import type { RecordFields, RecordType, User } from '@hoofnote/domain/records';
import { buildRecord, buildUser } from '@hoofnote/domain/testing/factories';

import { openAccountDatabase } from '@/lib/database/accountDatabase';
import { storeRecords } from '@/lib/database/recordTables';
import { storeServerUser } from '@/lib/database/user';
import { writeStoredSession } from '@/lib/session/storedSession';

import { createFakeServices } from './fakes/services';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A phone on which an account is signed in, before the app starts. */
export async function createPhone(userFields: Partial<User> = {}, token = 'token') {
  const device = createFakeServices();
  const user = buildUser(userFields);
  const database = await openAccountDatabase(device.services, user.id);
  await storeServerUser(database, user);
  await writeStoredSession(device.services.secureStore, {
    userId: user.id,
    email: user.email,
    token,
    refreshedAt: Date.now(),
  });

  /** Stores a record as if it had been synced, and returns its id. */
  async function addRecord<Type extends RecordType>(type: Type, fields: Partial<RecordFields<Type>> = {}) {
    const record = buildRecord(type, fields);
    await storeRecords(database, type, [record]);
    return record.id;
  }

  return { ...device, user, database, addRecord };
}
