import { randomUUID } from 'expo-crypto';

import type { Billing, Purchase } from '@/lib/services/billing';
import type { SecureStore } from '@/lib/services/services';

const PURCHASES_KEY = 'fakePurchases';
/** Set to `cancel`, `fail`, `hang` or `unreachable` to see the Paywall's other states. */
const MODE_KEY = 'fakeBillingMode';

/** A store that approves every purchase by default. Only the development API accepts its receipts. */
export function createFakeBilling(storage: SecureStore): Billing {
  async function restore(): Promise<Purchase[]> {
    return JSON.parse((await storage.getItemAsync(PURCHASES_KEY)) ?? '[]') as Purchase[];
  }

  return {
    async getProducts() {
      const mode = await storage.getItemAsync(MODE_KEY);
      if (mode === 'hang') return new Promise(() => {});
      if (mode === 'unreachable') throw new Error(`${MODE_KEY} is "unreachable".`);
      return [
        { id: 'pro_annual', price: 39.99, priceText: '$39.99' },
        { id: 'pro_monthly', price: 4.99, priceText: '$4.99' },
      ];
    },
    async purchase(productId) {
      const mode = await storage.getItemAsync(MODE_KEY);
      if (mode === 'cancel') return null;
      if (mode === 'fail') throw new Error(`${MODE_KEY} is "fail".`);
      const purchase = { productId, receipt: `dev:${randomUUID()}` };
      await storage.setItemAsync(PURCHASES_KEY, JSON.stringify([...(await restore()), purchase]));
      return purchase;
    },
    restore,
  };
}
