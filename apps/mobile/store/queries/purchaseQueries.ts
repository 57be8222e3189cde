import { listPendingPurchases } from '@/lib/purchases/pendingPurchases';
import type { Product } from '@/lib/services/billing';

import { requireAccount } from '../appContext';
import { journalApi, readDatabase } from './journalApi';

export const { useListProductsQuery, useHasPendingPurchaseQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.query<Product[], void>({
      queryFn: readDatabase(
        async (_database, _argument, { services }) => services.billing?.getProducts() ?? [],
      ),
    }),
    hasPendingPurchase: build.query<boolean, void>({
      queryFn: readDatabase(async (_database, _argument, context) => {
        const { userId } = requireAccount(context);
        return (await listPendingPurchases(context.services.secureStore, userId)).length > 0;
      }),
      providesTags: ['outbox'],
    }),
  }),
});
