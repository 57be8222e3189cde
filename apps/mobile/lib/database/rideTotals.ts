/** The aggregates that the Rides tab, Ride Stats and the recap share. A null `horseId` means all horses. */
import { toCalendarDate } from '@hoofnote/domain/calendar';
import { type DateRange, getRangeInstants, type HistorySpan } from '@hoofnote/domain/ridePeriods';
import type { RideGroup, RideTotals } from '@hoofnote/domain/rideStats';

import { buildWhereClause, type Condition } from './conditions';
import type { Sql, SqlValue } from './database';

export interface RideScope {
  horseId: string | null;
  range: DateRange;
}

export const TOTALS_COLUMNS =
  'count(*) AS rideCount, total(durationMin) AS totalMinutes, total(rating) AS ratingSum';

export function buildHorseCondition(horseId: string | null): Condition | null {
  return horseId ? ['horseId = ?', horseId] : null;
}

export function buildScopeClause(
  { horseId, range }: RideScope,
  ...conditions: Condition[]
): [string, SqlValue[]] {
  return buildWhereClause([
    buildHorseCondition(horseId),
    ['startedAt >= ? AND startedAt < ?', ...getRangeInstants(range)],
    ...conditions,
  ]);
}

export async function getRideTotals(
  sql: Sql,
  scope: RideScope,
  ...conditions: Condition[]
): Promise<RideTotals> {
  const [whereClause, parameters] = buildScopeClause(scope, ...conditions);
  const [totals] = await sql.query<RideTotals>(
    `SELECT ${TOTALS_COLUMNS} FROM rides ${whereClause}`,
    parameters,
  );
  return totals as RideTotals;
}

/** Adds its totals to each of `ranges`. Each is one index range scan, with no sorting. */
export async function addRangeTotals<Range extends DateRange>(
  sql: Sql,
  horseId: string | null,
  ranges: Range[],
): Promise<(Range & RideTotals)[]> {
  const clauses = ranges.map((range) => buildScopeClause({ horseId, range }));
  const selects = clauses.map(
    ([whereClause], index) => `SELECT ${index} AS rangeIndex, ${TOTALS_COLUMNS} FROM rides ${whereClause}`,
  );
  const rows = await sql.query<RideTotals & { rangeIndex: number }>(
    `${selects.join(' UNION ALL ')} ORDER BY rangeIndex`,
    clauses.flatMap(([, parameters]) => parameters),
  );
  return rows.map(({ rangeIndex, ...totals }) => ({ ...(ranges[rangeIndex] as Range), ...totals }));
}

/** Most rides first, then most minutes. A discipline has the spelling of its latest ride. */
export function listDisciplineTotals(sql: Sql, scope: RideScope): Promise<RideGroup[]> {
  const [whereClause, parameters] = buildScopeClause(scope);
  // With max(), SQLite takes a bare column from the row that has the maximum.
  return sql.query(
    `SELECT name, rideCount, totalMinutes, ratingSum FROM (
       SELECT disciplineKey, discipline AS name, max(startedAt), ${TOTALS_COLUMNS}
       FROM rides ${whereClause} GROUP BY disciplineKey
     ) ORDER BY rideCount DESC, totalMinutes DESC, disciplineKey`,
    parameters,
  );
}

/** Null when there are no rides. */
export async function getHistorySpan(sql: Sql, horseId: string | null): Promise<HistorySpan | null> {
  const [whereClause, parameters] = buildWhereClause([buildHorseCondition(horseId)]);
  // SQLite reads min() or max() from the end of an index only when it is alone in its SELECT.
  const [row] = await sql.query<{ first: string | null; last: string | null }>(
    `SELECT (SELECT min(startedAt) FROM rides ${whereClause}) AS first,
       (SELECT max(startedAt) FROM rides ${whereClause}) AS last`,
    [...parameters, ...parameters],
  );
  return row?.first && row.last ? { first: toCalendarDate(row.first), last: toCalendarDate(row.last) } : null;
}
