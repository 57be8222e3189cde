import { listPendingPurchases } from '@/lib/purchases/pendingPurchases';

import { requireAccount } from '../appContext';
import { journalApi, readDatabase } from './journalApi';

export const { useHasPendingPurchaseQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    hasPendingPurchase: build.query<boolean, void>({
      queryFn: readDatabase(async (_database, _argument, context) => {
        const { userId } = requireAccount(context);
        return (await listPendingPurchases(context.services.secureStore, userId)).length > 0;
      }),
      providesTags: ['outbox'],
    }),
  }),
});
