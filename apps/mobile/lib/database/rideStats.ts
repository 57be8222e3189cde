import type { CalendarDate } from '@hoofnote/domain/calendar';
import { type CompetitionSummary, summarizeCompetitions } from '@hoofnote/domain/placings';
import { getPeriodLayout, listPastWeekInstants, type StatsPeriod } from '@hoofnote/domain/ridePeriods';
import { LONG_RIDE_MINUTES, type RideGroup, type RideStats, sumTotals } from '@hoofnote/domain/rideStats';

import { buildWhereClause } from './conditions';
import type { Sql } from './database';
import {
  addRangeTotals,
  buildHorseCondition,
  buildScopeClause,
  getHistorySpan,
  getRideTotals,
  listDisciplineTotals,
  type RideScope,
  TOTALS_COLUMNS,
} from './rideTotals';

const STREAK_BATCH_WEEK_COUNT = 104;

export interface RideStatsFilter {
  /** Null for all horses. */
  horseId: string | null;
  period: StatsPeriod;
  today: CalendarDate;
}

/** Probes one index entry per week, so the cost follows the streak's length and not the number of rides. */
async function countStreakWeeks(sql: Sql, { horseId, today }: RideStatsFilter): Promise<number> {
  const [whereClause, parameters] = buildWhereClause([
    buildHorseCondition(horseId),
    ['startedAt >= week.value ->> 0 AND startedAt < week.value ->> 1'],
  ]);
  let weekCount = 0;
  for (let skipCount = 0; ; skipCount += STREAK_BATCH_WEEK_COUNT) {
    const weeks = await sql.query<{ weekOffset: number; hasRide: number }>(
      `SELECT ? + week.key AS weekOffset, EXISTS (SELECT 1 FROM rides ${whereClause}) AS hasRide
       FROM json_each(?) AS week ORDER BY week.key`,
      [
        skipCount,
        ...parameters,
        JSON.stringify(listPastWeekInstants(today, skipCount, STREAK_BATCH_WEEK_COUNT)),
      ],
    );
    for (const { weekOffset, hasRide } of weeks) {
      // The current week is not over, so it does not end a streak.
      if (!hasRide && weekOffset > 0) return weekCount;
      weekCount += hasRide;
    }
  }
}

function listHorseTotals(sql: Sql, scope: RideScope): Promise<RideGroup[]> {
  const [whereClause, parameters] = buildScopeClause(scope);
  return sql.query(
    `SELECT name, ${TOTALS_COLUMNS} FROM horses CROSS JOIN rides ON horseId = horses.id ${whereClause}
     GROUP BY horses.id ORDER BY rideCount DESC, name`,
    parameters,
  );
}

async function getCompetitionSummary(sql: Sql, scope: RideScope): Promise<CompetitionSummary> {
  const [whereClause, parameters] = buildScopeClause(scope, ['isCompetition']);
  return summarizeCompetitions(
    await sql.query(
      `SELECT placing, count(*) AS rideCount FROM rides ${whereClause} GROUP BY placing`,
      parameters,
    ),
  );
}

/** Everything that Ride Stats shows. Archived horses count like any other. */
export async function getRideStats(sql: Sql, filter: RideStatsFilter): Promise<RideStats> {
  const { horseId, period, today } = filter;
  const layout = getPeriodLayout(period, today, await getHistorySpan(sql, horseId));
  const scope = { horseId, range: layout.range };
  const buckets = await addRangeTotals(sql, horseId, layout.buckets);
  return {
    totals: sumTotals(buckets),
    previousTotals:
      layout.previousRange && (await getRideTotals(sql, { horseId, range: layout.previousRange })),
    longRideTotals: await getRideTotals(sql, scope, ['durationMin >= ?', LONG_RIDE_MINUTES]),
    buckets,
    disciplines: await listDisciplineTotals(sql, scope),
    horses: await listHorseTotals(sql, scope),
    competitions: await getCompetitionSummary(sql, scope),
    streakWeekCount: await countStreakWeeks(sql, filter),
  };
}
