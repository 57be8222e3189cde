import type { Sql } from './database';
import { type HealthEventFilter, type HealthEventItem, listHealthEvents } from './healthEvents';

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

/** For documents, not screens. One statement, so that a sync cannot move an event between two pages. */
export function listAllHealthEvents(sql: Sql, filter: HealthEventFilter): Promise<HealthEventItem[]> {
  return listHealthEvents(sql, filter, null, NO_LIMIT);
}
