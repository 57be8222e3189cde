import { CARE_TYPES, type CareStatus, computeCareStatus } from '@hoofnote/domain/careStatus';
import type { SeriesEvent } from '@hoofnote/domain/followUps';

import type { Sql } from './database';
import { queryRecords } from './recordTables';

/** Farrier, deworming, dental, then each vaccine. Works for an archived horse too. */
export async function getCareStatus(database: Sql, horseId: string): Promise<CareStatus[]> {
  const events = await queryRecords<SeriesEvent>(
    database,
    `SELECT horseId, type, date, vaccineName, nextDueDate, followUpDone, completesFollowUp
     FROM health_events WHERE horseId = ? AND type IN (SELECT value FROM json_each(?)) ORDER BY date, createdAt`,
    [horseId, JSON.stringify(CARE_TYPES)],
  );
  return computeCareStatus(events);
}
