import type { Provider } from '@hoofnote/domain/records';

import type { Sql } from './database';
import { buildSelectList } from './recordTables';

export function listProviders(sql: Sql): Promise<Provider[]> {
  return sql.query(`SELECT ${buildSelectList('provider')} FROM providers ORDER BY searchText, createdAt`);
}
