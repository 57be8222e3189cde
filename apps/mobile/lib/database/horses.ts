import type { Horse } from '@hoofnote/domain/records';

import type { Sql } from './database';
import { buildSelectList } from './recordTables';

/** Every horse by name, archived ones included. */
export function listHorses(sql: Sql): Promise<Horse[]> {
  return sql.query(`SELECT ${buildSelectList('horse')} FROM horses ORDER BY searchText, createdAt`);
}
