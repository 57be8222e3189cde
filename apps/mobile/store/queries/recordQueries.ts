/** The queries that several features share. */
import type { CalendarDate } from '@hoofnote/domain/calendar';
import type { HealthEvent, Horse, Provider, Ride } from '@hoofnote/domain/records';

import { type DueItem, listDueItems } from '@/lib/database/dueItems';
import {
  type HealthEventCursor,
  type HealthEventFilter,
  type HealthEventItem,
  listHealthEvents,
} from '@/lib/database/healthEvents';
import { listHorses } from '@/lib/database/horses';
import { getPlanUsage, type PlanUsage } from '@/lib/database/planUsage';
import { listProviders } from '@/lib/database/providers';
import { getRecord } from '@/lib/database/recordTables';
import {
  listRides,
  listRideTimes,
  type RideCursor,
  type RideFilter,
  type RideItem,
  type RideTime,
} from '@/lib/database/rides';

import { journalApi, KEYSET_PAGINATION, readDatabase } from './journalApi';

export const recordQueries = journalApi.injectEndpoints({
  endpoints: (build) => ({
    listHorses: build.query<Horse[], void>({ queryFn: readDatabase(listHorses), providesTags: ['horse'] }),
    listProviders: build.query<Provider[], void>({
      queryFn: readDatabase(listProviders),
      providesTags: ['provider'],
    }),
    listDueItems: build.query<DueItem[], string[]>({
      queryFn: readDatabase(listDueItems),
      providesTags: ['healthEvent', 'horse', 'provider'],
    }),
    getPlanUsage: build.query<PlanUsage, void>({
      queryFn: readDatabase(getPlanUsage),
      providesTags: ['horse', 'ride', 'healthEvent'],
    }),
    getRide: build.query<Ride | null, string>({
      queryFn: readDatabase((database, id) => getRecord(database, 'ride', id)),
      providesTags: ['ride'],
    }),
    getHealthEvent: build.query<HealthEvent | null, string>({
      queryFn: readDatabase((database, id) => getRecord(database, 'healthEvent', id)),
      providesTags: ['healthEvent'],
    }),
    getLastRide: build.query<RideItem | null, RideFilter>({
      queryFn: readDatabase(
        async (database, filter) => (await listRides(database, filter, null, 1))[0] ?? null,
      ),
      providesTags: ['ride', 'horse'],
    }),
    listRideTimes: build.query<RideTime[], { from: CalendarDate; to: CalendarDate }>({
      queryFn: readDatabase((database, { from, to }) => listRideTimes(database, from, to)),
      providesTags: ['ride'],
    }),
    listRides: build.infiniteQuery<RideItem[], RideFilter, RideCursor | null>({
      infiniteQueryOptions: KEYSET_PAGINATION,
      queryFn: readDatabase((database, { queryArg, pageParam }) => listRides(database, queryArg, pageParam)),
      providesTags: ['ride', 'horse'],
    }),
    listHealthEvents: build.infiniteQuery<HealthEventItem[], HealthEventFilter, HealthEventCursor | null>({
      infiniteQueryOptions: KEYSET_PAGINATION,
      queryFn: readDatabase((database, { queryArg, pageParam }) =>
        listHealthEvents(database, queryArg, pageParam),
      ),
      providesTags: ['healthEvent', 'horse', 'provider'],
    }),
  }),
});

export const {
  useListHorsesQuery,
  useListProvidersQuery,
  useListDueItemsQuery,
  useGetPlanUsageQuery,
  useGetRideQuery,
  useGetHealthEventQuery,
  useGetLastRideQuery,
  useListRideTimesQuery,
  useListRidesInfiniteQuery,
  useListHealthEventsInfiniteQuery,
} = recordQueries;
