import type { CalendarDate } from '@hoofnote/domain/calendar';
import { findOpenFollowUps, type SeriesEvent } from '@hoofnote/domain/followUps';

import type { Database, Sql } from './database';
import { EVENT_ITEM_JOINS, EVENT_ITEM_SELECT_LIST, type HealthEventItem } from './healthEvents';
import { queryRecords } from './recordTables';

/** A health event whose follow-up is open. */
export type DueItem = HealthEventItem & { nextDueDate: CalendarDate };

async function refreshStaleSeries(sql: Sql): Promise<void> {
  const staleSeries = await sql.query<Pick<SeriesEvent, 'horseId' | 'type'>>(
    'DELETE FROM stale_series RETURNING *',
  );
  for (const { horseId, type } of staleSeries) {
    const events = await queryRecords<SeriesEvent & { id: string }>(
      sql,
      `SELECT id, horseId, type, date, vaccineName, nextDueDate, followUpDone, completesFollowUp
       FROM health_events WHERE horseId = ? AND type = ?`,
      [horseId, type],
    );
    const openIds = findOpenFollowUps(events).map((event) => event.id);
    await sql.query('DELETE FROM open_follow_ups WHERE horseId = ? AND type = ?', [horseId, type]);
    await sql.query('INSERT INTO open_follow_ups SELECT ?, ?, value FROM json_each(?)', [
      horseId,
      type,
      JSON.stringify(openIds),
    ]);
  }
}

/** Every open follow-up of the horses that are not archived, by due date. */
export function listDueItems(database: Database): Promise<DueItem[]> {
  return database.runTransaction(async (transaction) => {
    await refreshStaleSeries(transaction);
    // CROSS JOIN fixes the join order, so that SQLite starts from the few open follow-ups.
    return queryRecords<DueItem>(
      transaction,
      `SELECT ${EVENT_ITEM_SELECT_LIST}
       FROM open_follow_ups CROSS JOIN health_events ON health_events.id = eventId ${EVENT_ITEM_JOINS}
       WHERE horses.archiveReason IS NULL
       ORDER BY nextDueDate, health_events.type, horses.searchText, vaccineName`,
    );
  });
}
