import { RECORD_TYPES } from '@hoofnote/domain/records';
import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { PAGE_SIZE } from '@/lib/database/conditions';
import type { Database } from '@/lib/database/database';

import { type AppContext, requireAccount } from '../appContext';

/** Cached reads of the phone's database. Each feature injects its own endpoints. */
export const journalApi = createApi({
  reducerPath: 'journal',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: [...RECORD_TYPES, 'outbox', 'file', 'assistant', 'reminder'],
  endpoints: () => ({}),
});

type QueryResult<Data> = Promise<{ data: Data } | { error: SerializedError }>;

/** Turns a repository function into a `queryFn` on the open account's database. */
export function readDatabase<Argument, Data>(
  read: (database: Database, argument: Argument, context: AppContext) => Promise<Data>,
): (argument: Argument, api: { extra: unknown }) => QueryResult<Data> {
  return async (argument, { extra }) => {
    const context = extra as AppContext;
    try {
      return { data: await read(requireAccount(context).database, argument, context) };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}

/** Keyset pagination for infinite queries: the last row of a full page is the cursor of the next. */
export const KEYSET_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: <Row>(lastPage: Row[]): Row | undefined => lastPage[PAGE_SIZE - 1],
};
