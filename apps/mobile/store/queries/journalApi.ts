import { RECORD_TYPES } from '@hoofnote/domain/records';
import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { PAGE_SIZE } from '@/lib/database/conditions';
import type { Database } from '@/lib/database/database';

import { type AppContext, requireAccount } from '../appContext';
import { createQueryFunction, type QueryFunction } from './queryFunction';

/** Cached reads of the phone's database. Each feature injects its own endpoints. Requests go in `remoteApi`. */
export const journalApi = createApi({
  reducerPath: 'journal',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: [...RECORD_TYPES, 'outbox', 'file', 'assistant', 'reminder'],
  endpoints: () => ({}),
});

/** Turns a repository function into a `queryFn` on the open account's database. */
export function readDatabase<Argument, Data>(
  read: (database: Database, argument: Argument, context: AppContext) => Promise<Data>,
): QueryFunction<Argument, Data> {
  return createQueryFunction((context, argument) =>
    read(requireAccount(context).database, argument, context),
  );
}

/** Keyset pagination for infinite queries: the last row of a full page is the cursor of the next. */
export const KEYSET_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: <Row>(lastPage: Row[]): Row | undefined => lastPage[PAGE_SIZE - 1],
};
