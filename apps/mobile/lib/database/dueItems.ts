import type { CalendarDate } from '@hoofnote/domain/calendar';
import { findOpenFollowUps, type SeriesEvent } from '@hoofnote/domain/followUps';

import type { Database, Sql } from './database';
import { EVENT_ITEM_JOINS, EVENT_ITEM_SELECT_LIST, type HealthEventItem } from './healthEvents';
import { queryRecords, removeRecords } from './recordTables';

/** A health event whose follow-up is open. */
export type DueItem = HealthEventItem & { nextDueDate: CalendarDate };

const IS_SAME_NAME = "horseId = ?1 AND type = ?2 AND coalesce(vaccineName, '') = names.name";

/**
 * The events of horse ?1 and type ?2 that `findOpenFollowUps` needs, found by index. For each vaccine name (empty
 * for other types) these are the latest completing event with and without a due date, and the follow-ups that reach
 * to the later of the two. Any other follow-up fell due before a completing event, so it is done.
 */
const SELECT_DECIDING_EVENTS = `
  WITH RECURSIVE names (name) AS (
    SELECT ''
    UNION ALL
    SELECT (
      SELECT min(coalesce(vaccineName, '')) FROM health_events
      WHERE horseId = ?1 AND type = ?2 AND coalesce(vaccineName, '') > names.name
    ) FROM names WHERE name IS NOT NULL
  ),
  latest AS (
    SELECT name, id, date FROM names, (SELECT 0 AS lacksDueDate UNION ALL SELECT 1)
    LEFT JOIN health_events ON health_events.rowid = (
      SELECT rowid FROM health_events
      WHERE ${IS_SAME_NAME} AND completesFollowUp = 1 AND (nextDueDate IS NULL) = lacksDueDate
      ORDER BY date DESC LIMIT 1)
  )
  SELECT id, horseId, type, date, vaccineName, nextDueDate, followUpDone, completesFollowUp
  FROM health_events WHERE id IN (
    SELECT id FROM latest
    UNION ALL
    SELECT id FROM (SELECT name, coalesce(max(date), '') AS latestDate FROM latest GROUP BY name) AS names
    CROSS JOIN health_events
    WHERE ${IS_SAME_NAME} AND nextDueDate IS NOT NULL AND NOT followUpDone AND max(date, nextDueDate) >= latestDate
  )`;

async function refreshStaleSeries(sql: Sql): Promise<void> {
  const staleSeries = await sql.query<Pick<SeriesEvent, 'horseId' | 'type'>>(
    'DELETE FROM stale_series RETURNING *',
  );
  for (const { horseId, type } of staleSeries) {
    const events = await queryRecords<SeriesEvent & { id: string }>(sql, SELECT_DECIDING_EVENTS, [
      horseId,
      type,
    ]);
    const openIds = findOpenFollowUps(events).map((event) => event.id);
    await sql.query('DELETE FROM open_follow_ups WHERE horseId = ? AND type = ?', [horseId, type]);
    await sql.query('INSERT INTO open_follow_ups SELECT ?, ?, value FROM json_each(?)', [
      horseId,
      type,
      JSON.stringify(openIds),
    ]);
  }
}

async function selectDueItems(sql: Sql): Promise<DueItem[]> {
  await refreshStaleSeries(sql);
  // CROSS JOIN fixes the join order, so that SQLite starts from the few open follow-ups.
  return queryRecords<DueItem>(
    sql,
    `SELECT ${EVENT_ITEM_SELECT_LIST}
     FROM open_follow_ups CROSS JOIN health_events ON health_events.id = eventId ${EVENT_ITEM_JOINS}
     WHERE horses.archiveReason IS NULL
     ORDER BY nextDueDate, health_events.type, horses.searchText, vaccineName`,
  );
}

/** Every open follow-up of the horses that are not archived, by due date, as if `excludedIds` were deleted. */
export function listDueItems(database: Database, excludedIds: string[] = []): Promise<DueItem[]> {
  return database.runTransaction(async (transaction) => {
    if (excludedIds.length === 0) return selectDueItems(transaction);
    // Filtering the result would not reopen the follow-ups that an excluded event completes. The first refresh
    // precedes the savepoint, so that the rollback keeps it.
    await refreshStaleSeries(transaction);
    await transaction.query('SAVEPOINT exclusion');
    await removeRecords(transaction, 'healthEvent', excludedIds);
    const dueItems = await selectDueItems(transaction);
    await transaction.query('ROLLBACK TO exclusion');
    return dueItems;
  });
}
