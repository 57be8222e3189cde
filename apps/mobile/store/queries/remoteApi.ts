import { sendRequest } from '@hoofnote/api-client';
import type { CalendarDate } from '@hoofnote/domain/calendar';
import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { listStoredExports, type StoredFile } from '@/lib/files/fileRequests';
import type { Product } from '@/lib/services/billing';
import type { IdentityProvider } from '@/lib/services/platformSignIn';

import { requireAccount } from '../appContext';
import { createQueryFunction } from './queryFunction';

/**
 * Cached reads over the network. RTK Query delays an API's invalidations until all of its queries have settled, so in
 * `journalApi` one slow request would keep every screen from showing a save.
 */
export const remoteApi = createApi({
  reducerPath: 'remote',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ['storedExports'],
  endpoints: (build) => ({
    listIdentityProviders: build.query<IdentityProvider[], void>({
      queryFn: createQueryFunction(({ publicApi }) =>
        sendRequest((signal) => publicApi.GET('/auth/providers', { signal })),
      ),
    }),
    listProducts: build.query<Product[], void>({
      queryFn: createQueryFunction(async ({ services }) => services.billing?.getProducts() ?? []),
    }),
    listStoredExports: build.query<StoredFile[], void>({
      queryFn: createQueryFunction((context) => listStoredExports(requireAccount(context).api)),
      providesTags: ['storedExports'],
    }),
    /** The server keeps the count. The argument is only the cache key, so that a new day asks again. */
    getRemainingQuestionCount: build.query<number, CalendarDate>({
      queryFn: createQueryFunction(async (context) => {
        const { api } = requireAccount(context);
        return (await sendRequest((signal) => api.GET('/assistant/usage', { signal }))).remaining;
      }),
    }),
  }),
});

export const {
  useListIdentityProvidersQuery,
  useListProductsQuery,
  useListStoredExportsQuery,
  useGetRemainingQuestionCountQuery,
} = remoteApi;
