import type { Horse } from '@hoofnote/domain/records';
import type { WeightCheck } from '@hoofnote/domain/weightTrend';

import type { Sql } from './database';
import { buildSelectList } from './recordTables';

export interface HorseTotals {
  rideCount: number;
  healthEventCount: number;
  /** From the newest weight check, or null without one. */
  checkedWeightKg: number | null;
}

const WEIGHT_CHECKS = `health_events WHERE horseId = ? AND type = 'weight' AND weightKg IS NOT NULL`;

/** Every horse by name, archived ones included. */
export function listHorses(sql: Sql): Promise<Horse[]> {
  return sql.query(`SELECT ${buildSelectList('horse')} FROM horses ORDER BY searchText, createdAt`);
}

export async function getHorseTotals(sql: Sql, horseId: string): Promise<HorseTotals> {
  const [totals] = await sql.query<HorseTotals>(
    `SELECT (SELECT count(*) FROM rides WHERE horseId = ?) AS rideCount,
       (SELECT count(*) FROM health_events WHERE horseId = ?) AS healthEventCount,
       (SELECT weightKg FROM ${WEIGHT_CHECKS} ORDER BY date DESC, createdAt DESC, id DESC LIMIT 1) AS checkedWeightKg`,
    [horseId, horseId, horseId],
  );
  return totals as HorseTotals;
}

/** Oldest first. */
export function listWeightChecks(sql: Sql, horseId: string): Promise<WeightCheck[]> {
  return sql.query(`SELECT date, weightKg FROM ${WEIGHT_CHECKS} ORDER BY date, createdAt, id`, [horseId]);
}
