import type { Services } from '../services/services';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

export function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

/**
 * Each account has its own file, so that one account's outbox is never sent with another's token. If migrating or
 * `initialize` fails, the connection is closed: expo-sqlite cannot delete a database that has an open one.
 */
export async function openAccountDatabase(
  services: Pick<Services, 'openDatabase'>,
  userId: string,
  initialize?: (database: Database) => Promise<void>,
): Promise<Database> {
  const database = new Database(await services.openDatabase(getDatabaseName(userId)));
  try {
    await database.migrate(MIGRATIONS);
    await initialize?.(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
