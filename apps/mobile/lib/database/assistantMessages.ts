/** The assistant's chat, which stays on this phone. Ordered by `rowid`, which a clock change cannot reorder. */
import type { components } from '@hoofnote/api-client';

import { buildWhereClause, PAGE_SIZE } from './conditions';
import type { Database, Sql } from './database';

export type AnswerDetails = Pick<
  components['schemas']['AssistantAnswer'],
  'source' | 'isEmergency' | 'guideSectionIds'
>;

export interface AssistantMessage {
  id: string;
  /** The horse may have been deleted since. */
  horseId: string | null;
  role: 'user' | 'assistant';
  text: string;
  /** Null for a question. */
  details: AnswerDetails | null;
  createdAt: string;
}

/** One page, newest first, of the messages before the message `beforeId`. */
export async function listAssistantMessages(sql: Sql, beforeId: string | null): Promise<AssistantMessage[]> {
  const [where, parameters] = buildWhereClause([
    beforeId && ['rowid < (SELECT rowid FROM assistant_messages WHERE id = ?)', beforeId],
  ]);
  const rows = await sql.query<Omit<AssistantMessage, 'details'> & { details: string | null }>(
    `SELECT * FROM assistant_messages ${where} ORDER BY rowid DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    details: row.details ? (JSON.parse(row.details) as AnswerDetails) : null,
  }));
}

export function storeAssistantMessages(database: Database, messages: AssistantMessage[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { id, horseId, role, text, details, createdAt } of messages) {
      await transaction.query(
        'INSERT INTO assistant_messages (id, horseId, role, text, details, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
        [id, horseId, role, text, details && JSON.stringify(details), createdAt],
      );
    }
  });
}

export async function deleteAssistantMessages(sql: Sql): Promise<void> {
  await sql.query('DELETE FROM assistant_messages');
}
