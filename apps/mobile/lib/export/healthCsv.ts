import { formatHealthCsv } from '@hoofnote/domain/healthCsv';
import type { Units } from '@hoofnote/domain/records';

import { listAllHealthEvents } from '../database/allHealthEvents';
import type { Sql } from '../database/database';
import type { HealthEventFilter } from '../database/healthEvents';

/** The CSV text of every event that matches `filter`, newest first. Weights are in `units`. */
export async function buildHealthCsv(
  sql: Sql,
  filter: HealthEventFilter,
  units: Units = 'metric',
): Promise<string> {
  return formatHealthCsv(await listAllHealthEvents(sql, filter), units);
}
