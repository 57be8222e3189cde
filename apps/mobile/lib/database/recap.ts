import { getMonthRange, getYearRange } from '@hoofnote/domain/ridePeriods';
import { sumTotals } from '@hoofnote/domain/rideStats';

import type { Sql } from './database';
import { addRangeTotals, buildScopeClause, listDisciplineTotals } from './rideTotals';

export interface YearRecap {
  year: number;
  rideCount: number;
  totalMinutes: number;
  topDiscipline: string;
  bestRating: number;
  horseCount: number;
  /** January first. */
  monthlyRideCounts: number[];
}

/** Covers the rides that start in the calendar `year` of the phone's time zone. Null when there are none. */
export async function getYearRecap(sql: Sql, year: number): Promise<YearRecap | null> {
  const scope = { horseId: null, range: getYearRange(year) };
  const [topDiscipline] = await listDisciplineTotals(sql, scope);
  const [whereClause, parameters] = buildScopeClause(scope);
  const [row] = await sql.query<Pick<YearRecap, 'bestRating' | 'horseCount'>>(
    `SELECT max(rating) AS bestRating, count(DISTINCT horseId) AS horseCount FROM rides ${whereClause}`,
    parameters,
  );
  if (!topDiscipline || !row) return null;

  const monthRanges = Array.from({ length: 12 }, (_, index) => getMonthRange(year, index + 1));
  const months = await addRangeTotals(sql, null, monthRanges);
  const { rideCount, totalMinutes } = sumTotals(months);
  return {
    year,
    rideCount,
    totalMinutes,
    topDiscipline: topDiscipline.name,
    ...row,
    monthlyRideCounts: months.map((month) => month.rideCount),
  };
}
