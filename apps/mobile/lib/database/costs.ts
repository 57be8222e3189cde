import type { CostCell } from '@hoofnote/domain/costs';
import { getYear } from '@hoofnote/domain/ridePeriods';

import type { Sql } from './database';

function getYearBounds(year: number): string[] {
  return [`${year}-01-01`, `${year}-12-31`];
}

export function listCostCells(sql: Sql, year: number): Promise<CostCell[]> {
  return sql.query(
    `SELECT horseId, type, CAST(substr(date, 6, 2) AS INTEGER) AS month, sum(cost) AS amount
     FROM health_events INDEXED BY health_events_by_date
     WHERE date BETWEEN ? AND ? AND cost > 0 GROUP BY horseId, type, month`,
    getYearBounds(year),
  );
}

export async function getYearCost(sql: Sql, year: number): Promise<number> {
  const source = 'SELECT round(total(cost), 3) AS amount FROM health_events WHERE date BETWEEN ? AND ?';
  const [row] = await sql.query<{ amount: number }>(source, getYearBounds(year));
  return row?.amount ?? 0;
}

export async function getFirstCostYear(sql: Sql): Promise<number | null> {
  const [row] = await sql.query<{ date: string }>(
    'SELECT date FROM health_events WHERE cost > 0 ORDER BY date LIMIT 1',
  );
  return row ? getYear(row.date) : null;
}
