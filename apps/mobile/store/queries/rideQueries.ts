import type { HistorySpan } from '@hoofnote/domain/ridePeriods';
import type { RideStats, RideTotals } from '@hoofnote/domain/rideStats';

import { buildRideExclusion } from '@/lib/database/conditions';
import { getYearRecap, type YearRecap } from '@/lib/database/recap';
import { listRecentDisciplines } from '@/lib/database/rides';
import { getRideStats, type RideStatsFilter } from '@/lib/database/rideStats';
import { getHistorySpan, getRideTotals, type RideScope } from '@/lib/database/rideTotals';

import { journalApi, readDatabase } from './journalApi';

export const {
  useListRecentDisciplinesQuery,
  useGetRideTotalsQuery,
  useGetHistorySpanQuery,
  useGetRideStatsQuery,
  useGetYearRecapQuery,
} = journalApi.injectEndpoints({
  endpoints: (build) => ({
    listRecentDisciplines: build.query<string[], void>({
      queryFn: readDatabase(listRecentDisciplines),
      providesTags: ['ride'],
    }),
    getRideTotals: build.query<RideTotals, RideScope & { excludedIds: string[] }>({
      queryFn: readDatabase((database, { excludedIds, ...scope }) =>
        getRideTotals(database, scope, buildRideExclusion(excludedIds)),
      ),
      providesTags: ['ride'],
    }),
    getHistorySpan: build.query<HistorySpan | null, void>({
      queryFn: readDatabase((database) => getHistorySpan(database, null)),
      providesTags: ['ride'],
    }),
    getRideStats: build.query<RideStats, RideStatsFilter>({
      queryFn: readDatabase(getRideStats),
      providesTags: ['ride', 'horse'],
    }),
    getYearRecap: build.query<YearRecap | null, number>({
      queryFn: readDatabase(getYearRecap),
      providesTags: ['ride'],
    }),
  }),
});
