import { randomUUID } from 'expo-crypto';

import type { Billing, Purchase } from '@/lib/services/billing';
import type { SecureStore } from '@/lib/services/services';

const PURCHASES_KEY = 'fakePurchases';

/** A store that approves every purchase. Only the development API accepts its receipts. */
export function createFakeBilling(storage: SecureStore): Billing {
  async function restore(): Promise<Purchase[]> {
    return JSON.parse((await storage.getItemAsync(PURCHASES_KEY)) ?? '[]') as Purchase[];
  }

  return {
    getProducts: () =>
      Promise.resolve([
        { id: 'pro_annual', price: 39.99, priceText: '$39.99' },
        { id: 'pro_monthly', price: 4.99, priceText: '$4.99' },
      ]),
    async purchase(productId) {
      const purchase = { productId, receipt: `dev:${randomUUID()}` };
      await storage.setItemAsync(PURCHASES_KEY, JSON.stringify([...(await restore()), purchase]));
      return purchase;
    },
    restore,
  };
}
