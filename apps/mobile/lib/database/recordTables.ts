/** Reads and writes rows of the four record tables, without touching the outbox. */
import { type AnyRecord, DEFAULT_FIELDS, type RecordByType, type RecordType } from '@hoofnote/domain/records';
import { normalizeText } from '@hoofnote/domain/text';

import type { Sql, SqlValue } from './database';
import { buildSearchText } from './searchText';

export const TABLE_NAMES: Record<RecordType, string> = {
  horse: 'horses',
  provider: 'providers',
  ride: 'rides',
  healthEvent: 'health_events',
};

const BOOLEAN_COLUMNS = ['isCompetition', 'followUpDone', 'completesFollowUp'];

function listColumns(type: RecordType): string[] {
  return ['id', 'createdAt', 'updatedAt', ...Object.keys(DEFAULT_FIELDS[type])];
}

/** The select list for a whole record of `type`, qualified by its table name. */
export function buildSelectList(type: RecordType): string {
  return listColumns(type)
    .map((column) => `${TABLE_NAMES[type]}.${column}`)
    .join(', ');
}

/** An SQL expression for a row of `type` as a JSON record. */
export function buildJsonRecord(type: RecordType): string {
  const pairs = listColumns(type).map((column) => {
    const value = BOOLEAN_COLUMNS.includes(column) ? `json(iif(${column}, 'true', 'false'))` : column;
    return `'${column}', ${value}`;
  });
  return `json_object(${pairs.join(', ')})`;
}

/** Runs a query whose rows hold record columns, and converts SQLite's 0 and 1 to booleans. */
export async function queryRecords<Row>(sql: Sql, source: string, parameters?: SqlValue[]): Promise<Row[]> {
  const rows = await sql.query<Record<string, unknown>>(source, parameters);
  for (const column of BOOLEAN_COLUMNS.filter((name) => name in (rows[0] ?? {}))) {
    for (const row of rows) row[column] = row[column] === 1;
  }
  return rows as Row[];
}

export async function getRecord<Type extends RecordType>(
  sql: Sql,
  type: Type,
  id: string,
): Promise<RecordByType[Type] | null> {
  const source = `SELECT ${buildSelectList(type)} FROM ${TABLE_NAMES[type]} WHERE id = ?`;
  const [record] = await queryRecords<RecordByType[Type]>(sql, source, [id]);
  return record ?? null;
}

/** Instants are stored in one UTC format, so that they order correctly as strings. */
function convertToRow(record: AnyRecord): Record<string, unknown> {
  return {
    ...record,
    createdAt: new Date(record.createdAt).toISOString(),
    updatedAt: new Date(record.updatedAt).toISOString(),
    searchText: buildSearchText(record),
    ...('discipline' in record && {
      startedAt: new Date(record.startedAt).toISOString(),
      disciplineKey: normalizeText(record.discipline),
    }),
  };
}

/** Upserts all `records` with one statement, since each call crosses to native code. */
export async function storeRecords(sql: Sql, type: RecordType, records: AnyRecord[]): Promise<void> {
  if (records.length === 0) return;
  const columns = [...listColumns(type), 'searchText', ...(type === 'ride' ? ['disciplineKey'] : [])];
  const rows = records.map(convertToRow).map((row) => columns.map((column) => row[column]));
  await sql.query(
    `INSERT INTO ${TABLE_NAMES[type]} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [JSON.stringify(rows)],
  );
}

export async function removeRecords(sql: Sql, type: RecordType, ids: string[]): Promise<void> {
  await sql.query(`DELETE FROM ${TABLE_NAMES[type]} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
}

export async function replaceWithTombstones(sql: Sql, type: RecordType, ids: string[]): Promise<void> {
  await removeRecords(sql, type, ids);
  await sql.query('INSERT OR IGNORE INTO tombstones SELECT value, ? FROM json_each(?)', [
    type,
    JSON.stringify(ids),
  ]);
}
