import type { HealthEvent, Ride } from '@hoofnote/domain/records';

import { readAppState } from '../database/appState';
import type { Database } from '../database/database';
import { enqueueWrite, removeTargets } from '../database/outbox';
import {
  buildSelectList,
  queryRecords,
  replaceWithTombstones,
  storeRecords,
  TABLE_NAMES,
} from '../database/recordTables';

/**
 * Deleting horse `horseId` on the server also deletes the children whose move to another horse is still blocked.
 * The delete cannot wait for them, since it may free the slot that the other horse needs. So each gets a new id, and
 * is uploaded as a new record.
 */
export function preserveMovedChildren(
  database: Database,
  horseId: string,
  createId: () => string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const clockOffsetMs = (await readAppState(transaction, 'clockOffsetMs')) ?? 0;
    for (const type of ['ride', 'healthEvent'] as const) {
      const children = await queryRecords<Ride | HealthEvent>(
        transaction,
        `SELECT ${buildSelectList(type)} FROM server_versions CROSS JOIN ${TABLE_NAMES[type]} USING (id)
         WHERE record ->> 'horseId' = ?1 AND horseId != ?1`,
        [horseId],
      );
      for (const child of children) {
        const copy = { ...child, id: createId() };
        await removeTargets(transaction, [child.id]);
        await replaceWithTombstones(transaction, type, [child.id]);
        await storeRecords(transaction, type, [copy]);
        await enqueueWrite(transaction, { target: type, targetId: child.id, payload: null });
        await enqueueWrite(
          transaction,
          { target: type, targetId: copy.id, payload: copy },
          { clockOffsetMs, previousUpdatedAt: null },
        );
      }
    }
  });
}
