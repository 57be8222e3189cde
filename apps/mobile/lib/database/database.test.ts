import { FakeDisk } from '@/test/fakes/sqlite';

import { Database } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const INSERT_NOTE = "INSERT INTO notes VALUES ('first')";

async function openDatabase(migrations = [CREATE_NOTES]) {
  const database = new Database(await new FakeDisk().openDatabase('test.db'));
  await database.migrate(migrations);
  return database;
}

test('each migration runs once', async () => {
  const database = await openDatabase([CREATE_NOTES, INSERT_NOTE]);
  await database.migrate([CREATE_NOTES, INSERT_NOTE, "INSERT INTO notes VALUES ('second')"]);
  expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('a migration that fails part way leaves the rows and the version as they were', async () => {
  const database = await openDatabase();
  await expect(database.migrate([CREATE_NOTES, `${INSERT_NOTE}; DROP TABLE missing`])).rejects.toThrow(
    'missing',
  );
  expect(await database.query('SELECT text FROM notes')).toEqual([]);
  expect(await database.query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('a query does not see a transaction that later rolls back', async () => {
  const database = await openDatabase();
  const transactionResult = database.runTransaction(async (transaction) => {
    await transaction.query(INSERT_NOTE);
    await transaction.query('DROP TABLE missing');
  });
  const rows = database.query('SELECT text FROM notes');
  await expect(transactionResult).rejects.toThrow('missing');
  expect(await rows).toEqual([]);
});
