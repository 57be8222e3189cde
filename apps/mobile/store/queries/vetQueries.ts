import { listVets, type Vet } from '@/lib/database/vets';

import { journalApi, readDatabase } from './journalApi';

export const { useListVetsQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    listVets: build.query<Vet[], void>({
      queryFn: readDatabase(listVets),
      providesTags: ['provider', 'healthEvent'],
    }),
  }),
});
