import type { Services } from '../services/services';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

/** Each account has its own file, so that one account's outbox is never sent with another's token. */
export async function openAccountDatabase(
  services: Pick<Services, 'openDatabase'>,
  userId: string,
): Promise<Database> {
  const database = new Database(await services.openDatabase(getDatabaseName(userId)));
  await database.migrate(MIGRATIONS);
  return database;
}
