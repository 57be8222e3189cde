import type { CalendarDate } from '@hoofnote/domain/calendar';
import type { CostCell } from '@hoofnote/domain/costs';
import type { EventType } from '@hoofnote/domain/records';

import { getFirstCostYear, getYearCost, listCostCells } from '@/lib/database/costs';
import {
  getLastProviderIds,
  type HealthEventItem,
  listHealthEvents,
  type ProviderIdByType,
} from '@/lib/database/healthEvents';

import { journalApi, readDatabase } from './journalApi';

export const {
  useListEarlierEventsQuery,
  useGetLastProviderIdsQuery,
  useListCostCellsQuery,
  useGetYearCostQuery,
  useGetFirstCostYearQuery,
} = journalApi.injectEndpoints({
  endpoints: (build) => ({
    /** The latest page of one series before the day `before`. */
    listEarlierEvents: build.query<
      HealthEventItem[],
      { horseId: string; type: EventType; before: CalendarDate }
    >({
      queryFn: readDatabase((database, { before, ...filter }) =>
        listHealthEvents(database, filter, { date: before, createdAt: '', id: '' }),
      ),
      providesTags: ['healthEvent'],
    }),
    getLastProviderIds: build.query<ProviderIdByType, void>({
      queryFn: readDatabase(getLastProviderIds),
      providesTags: ['healthEvent', 'provider'],
    }),
    listCostCells: build.query<CostCell[], number>({
      queryFn: readDatabase(listCostCells),
      providesTags: ['healthEvent'],
    }),
    getYearCost: build.query<number, number>({
      queryFn: readDatabase(getYearCost),
      providesTags: ['healthEvent'],
    }),
    getFirstCostYear: build.query<number | null, void>({
      queryFn: readDatabase(getFirstCostYear),
      providesTags: ['healthEvent'],
    }),
  }),
});
