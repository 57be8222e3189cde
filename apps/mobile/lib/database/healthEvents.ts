import { EVENT_TYPES } from '@hoofnote/domain/labels';
import type { EventType, HealthEvent } from '@hoofnote/domain/records';
import { splitSearchTerms } from '@hoofnote/domain/text';

import { buildWhereClause, type Condition, PAGE_SIZE } from './conditions';
import type { Sql } from './database';
import { buildSelectList, queryRecords } from './recordTables';

export type HealthEventItem = HealthEvent & {
  horseName: string;
  providerName: string | null;
  providerPhone: string | null;
};

export interface HealthEventFilter {
  horseId?: string | null;
  type?: EventType | null;
  providerId?: string | null;
  search?: string;
}

export type HealthEventCursor = Pick<HealthEvent, 'date' | 'createdAt' | 'id'>;

export const EVENT_ITEM_SELECT_LIST = `${buildSelectList('healthEvent')},
  horses.name AS horseName, providers.name AS providerName, providers.phone AS providerPhone`;

/** The inner join hides an event whose horse has not arrived yet. */
export const EVENT_ITEM_JOINS = `CROSS JOIN horses ON horses.id = health_events.horseId
  LEFT JOIN providers ON providers.id = health_events.providerId`;

function buildSearchCondition(term: string): Condition {
  const columns = ['health_events.searchText', 'horses.searchText', 'providers.searchText'];
  return [`(${columns.map((column) => `instr(${column}, ?)`).join(' OR ')})`, term, term, term];
}

/** One page of the timeline, newest first, starting after the event `after`. */
export function listHealthEvents(
  sql: Sql,
  { horseId, type, providerId, search }: HealthEventFilter,
  after: HealthEventCursor | null = null,
  limit = PAGE_SIZE,
): Promise<HealthEventItem[]> {
  const [whereClause, parameters] = buildWhereClause([
    horseId && ['horseId = ?', horseId],
    type && ['type = ?', type],
    providerId && ['providerId = ?', providerId],
    after && [
      '(date, health_events.createdAt, health_events.id) < (?, ?, ?)',
      after.date,
      after.createdAt,
      after.id,
    ],
    ...splitSearchTerms(search).map(buildSearchCondition),
  ]);
  return queryRecords(
    sql,
    `SELECT ${EVENT_ITEM_SELECT_LIST} FROM health_events ${EVENT_ITEM_JOINS} ${whereClause}
     ORDER BY date DESC, health_events.createdAt DESC, health_events.id DESC LIMIT ?`,
    [...parameters, limit],
  );
}

export type ProviderIdByType = Partial<Record<EventType, string>>;

/** The provider of the latest event of each type, where that event had one who still exists. */
export async function getLastProviderIds(sql: Sql): Promise<ProviderIdByType> {
  const rows = await sql.query<{ type: EventType; id: string }>(
    `SELECT types.value AS type, providers.id FROM json_each(?) types JOIN providers ON providers.id = (
       SELECT providerId FROM health_events WHERE health_events.type = types.value
       ORDER BY date DESC, createdAt DESC LIMIT 1)`,
    [JSON.stringify(EVENT_TYPES)],
  );
  return Object.fromEntries(rows.map(({ type, id }) => [type, id]));
}
