import type { Sql } from './database';
import { getOutboxSummary } from './refusals';

/** What exists only on this phone. */
export interface UnsyncedCounts {
  changeCount: number;
  photoCount: number;
}

export async function countUnsyncedData(sql: Sql): Promise<UnsyncedCounts> {
  const { unsyncedCount } = await getOutboxSummary(sql);
  const photos = await sql.query("SELECT 1 FROM file_uploads WHERE contentType LIKE 'image/%'");
  return { changeCount: unsyncedCount, photoCount: photos.length };
}
