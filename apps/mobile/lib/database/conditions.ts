import type { SqlValue } from './database';

export const PAGE_SIZE = 40;

export type Condition = [source: string, ...parameters: SqlValue[]];

/** Joins the `conditions` that apply into a WHERE clause and its parameters. */
export function buildWhereClause(conditions: (Condition | '' | null | undefined)[]): [string, SqlValue[]] {
  const applicable = conditions.filter((condition) => Array.isArray(condition));
  return [
    `WHERE ${applicable.map(([source]) => source).join(' AND ') || 'true'}`,
    applicable.flatMap(([, ...parameters]) => parameters),
  ];
}

/** Leaves out the rides with `ids`. */
export function buildRideExclusion(ids: string[]): Condition {
  return ['rides.id NOT IN (SELECT value FROM json_each(?))', JSON.stringify(ids)];
}
