import { type AnyRecord, RECORD_TYPES } from '@hoofnote/domain/records';

import { readAppState, writeAppState } from '../database/appState';
import type { Database } from '../database/database';
import { clearRefusals, enqueueWrite, hasEntries } from '../database/outbox';
import { buildSelectList, queryRecords, TABLE_NAMES } from '../database/recordTables';

/**
 * After the server was restored from a backup, queues every delete and record again and resets the cursor. Records
 * keep their `updatedAt`, so the server takes only what it lacks. Deletes go first, to free slots of the free plan.
 */
export function requeueAllRecords(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const clockOffsetMs = (await readAppState(transaction, 'clockOffsetMs')) ?? 0;
    await clearRefusals(transaction);
    await transaction.query('INSERT INTO outbox (target, targetId) SELECT recordType, id FROM tombstones');
    for (const type of RECORD_TYPES) {
      const source = `SELECT ${buildSelectList(type)} FROM ${TABLE_NAMES[type]}`;
      for (const record of await queryRecords<AnyRecord>(transaction, source)) {
        if (await hasEntries(transaction, record.id)) continue;
        const write = { target: type, targetId: record.id, payload: record };
        await enqueueWrite(transaction, write, { clockOffsetMs, previousUpdatedAt: null });
      }
    }
    await writeAppState(transaction, 'cursor', null);
  });
}
