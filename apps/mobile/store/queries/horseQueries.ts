import type { CareStatus } from '@hoofnote/domain/careStatus';
import type { WeightCheck } from '@hoofnote/domain/weightTrend';

import { getCareStatus } from '@/lib/database/careStatus';
import { getHorseTotals, type HorseTotals, listWeightChecks } from '@/lib/database/horses';

import { journalApi, readDatabase } from './journalApi';

const horseQueries = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getHorseTotals: build.query<HorseTotals, string>({
      queryFn: readDatabase(getHorseTotals),
      providesTags: ['ride', 'healthEvent'],
    }),
    getCareStatus: build.query<CareStatus[], string>({
      queryFn: readDatabase(getCareStatus),
      providesTags: ['healthEvent'],
    }),
    listWeightChecks: build.query<WeightCheck[], string>({
      queryFn: readDatabase(listWeightChecks),
      providesTags: ['healthEvent'],
    }),
  }),
});

export const { useGetHorseTotalsQuery, useGetCareStatusQuery, useListWeightChecksQuery } = horseQueries;
