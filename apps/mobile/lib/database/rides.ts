import { type CalendarDate, getStartOfDay } from '@hoofnote/domain/calendar';
import type { Ride } from '@hoofnote/domain/records';
import { removeDuplicateNames, splitSearchTerms } from '@hoofnote/domain/text';

import { buildRideExclusion, buildWhereClause, type Condition, PAGE_SIZE } from './conditions';
import type { Sql } from './database';
import { buildSelectList, queryRecords } from './recordTables';

const RECENT_RIDE_COUNT = 200;

export type RideItem = Ride & { horseName: string; horseColor: string | null; horsePhotoUri: string | null };

export interface RideFilter {
  horseId?: string | null;
  search?: string;
  excludedIds?: string[];
}

export type RideTime = Pick<Ride, 'id' | 'startedAt' | 'durationMin'>;

export type RideCursor = Pick<Ride, 'startedAt' | 'id'>;

function buildSearchCondition(term: string): Condition {
  return ['(instr(rides.searchText, ?) OR instr(horses.searchText, ?))', term, term];
}

/** One page of rides, newest first, starting after the ride `after`. */
export function listRides(
  sql: Sql,
  { horseId, search, excludedIds }: RideFilter,
  after: RideCursor | null = null,
  limit = PAGE_SIZE,
): Promise<RideItem[]> {
  const [whereClause, parameters] = buildWhereClause([
    horseId && ['horseId = ?', horseId],
    excludedIds && buildRideExclusion(excludedIds),
    after && ['(startedAt, rides.id) < (?, ?)', after.startedAt, after.id],
    ...splitSearchTerms(search).map(buildSearchCondition),
  ]);
  // CROSS JOIN keeps rides as the outer loop, and hides a ride whose horse has not arrived yet.
  return queryRecords(
    sql,
    `SELECT ${buildSelectList('ride')},
       horses.name AS horseName, horses.color AS horseColor, horses.photoUri AS horsePhotoUri
     FROM rides CROSS JOIN horses ON horses.id = horseId ${whereClause}
     ORDER BY startedAt DESC, rides.id DESC LIMIT ?`,
    [...parameters, limit],
  );
}

/** The rides that start on or after `from` and before `to`. */
export function listRideTimes(sql: Sql, from: CalendarDate, to: CalendarDate): Promise<RideTime[]> {
  const bounds = [from, to].map((date) => getStartOfDay(date).toISOString());
  return sql.query(
    'SELECT id, startedAt, durationMin FROM rides WHERE startedAt >= ? AND startedAt < ?',
    bounds,
  );
}

/** The disciplines of the latest rides, most recent first. The number of rows read does not grow with history. */
export async function listRecentDisciplines(sql: Sql): Promise<string[]> {
  const rows = await sql.query<Pick<Ride, 'discipline'>>(
    'SELECT discipline FROM rides ORDER BY startedAt DESC LIMIT ?',
    [RECENT_RIDE_COUNT],
  );
  return removeDuplicateNames(rows.map((row) => row.discipline));
}
