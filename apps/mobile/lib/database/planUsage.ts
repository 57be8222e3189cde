import { FREE_LIMITS, isPro, type LimitedType } from '@hoofnote/domain/plans';

import type { Sql } from './database';
import { TABLE_NAMES } from './recordTables';
import { getUser } from './user';

export type PlanUsage = Record<LimitedType, number>;

export class PlanLimitError extends Error {
  constructor(readonly limitedType: LimitedType) {
    super(`The free plan allows ${FREE_LIMITS[limitedType]} records of type ${limitedType}.`);
  }
}

/** Counts stop at the free limit, so they cost the same for any length of history. */
export async function getPlanUsage(sql: Sql): Promise<PlanUsage> {
  const counts = (Object.keys(FREE_LIMITS) as LimitedType[]).map(
    (type) =>
      `(SELECT count(*) FROM (SELECT 1 FROM ${TABLE_NAMES[type]} LIMIT ${FREE_LIMITS[type]})) AS ${type}`,
  );
  const [usage] = await sql.query<PlanUsage>(`SELECT ${counts.join(', ')}`);
  return usage as PlanUsage;
}

export async function requireFreeSlot(sql: Sql, type: LimitedType, now: Date): Promise<void> {
  if (isPro(await getUser(sql), now)) return;
  if ((await getPlanUsage(sql))[type] >= FREE_LIMITS[type]) throw new PlanLimitError(type);
}
