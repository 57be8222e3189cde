import { readAppState } from '@/lib/database/appState';
import {
  getOutboxSummary,
  listRefusedWrites,
  type OutboxSummary,
  type RefusedWrite,
} from '@/lib/database/refusals';

import { journalApi, readDatabase } from './journalApi';

export const { useGetOutboxSummaryQuery, useListRefusedWritesQuery, useGetLastSyncedAtQuery } =
  journalApi.injectEndpoints({
    endpoints: (build) => ({
      getOutboxSummary: build.query<OutboxSummary, void>({
        queryFn: readDatabase(getOutboxSummary),
        providesTags: ['outbox'],
      }),
      listRefusedWrites: build.query<RefusedWrite[], void>({
        queryFn: readDatabase(listRefusedWrites),
        providesTags: ['outbox'],
      }),
      getLastSyncedAt: build.query<string | null, void>({
        queryFn: readDatabase((database) => readAppState(database, 'lastSyncedAt')),
        providesTags: ['outbox'],
      }),
    }),
  });
