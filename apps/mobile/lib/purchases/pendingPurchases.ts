/** Purchases that the server has not answered yet. They are kept outside the database, which Sign out erases. */
import { Mutex } from 'async-mutex';

import type { Purchase } from '../services/billing';
import type { SecureStore } from '../services/services';

const PENDING_PURCHASES_KEY = 'pendingPurchases';

type PendingPurchase = Purchase & { userId: string };

const mutex = new Mutex();

async function readAllPurchases(secureStore: SecureStore): Promise<PendingPurchase[]> {
  return JSON.parse((await secureStore.getItemAsync(PENDING_PURCHASES_KEY)) ?? '[]') as PendingPurchase[];
}

function updatePurchases(
  secureStore: SecureStore,
  update: (purchases: PendingPurchase[]) => PendingPurchase[],
): Promise<void> {
  return mutex.runExclusive(async () => {
    const purchases = update(await readAllPurchases(secureStore));
    await secureStore.setItemAsync(PENDING_PURCHASES_KEY, JSON.stringify(purchases));
  });
}

export async function listPendingPurchases(secureStore: SecureStore, userId: string): Promise<Purchase[]> {
  return (await readAllPurchases(secureStore)).filter((purchase) => purchase.userId === userId);
}

/** Stores `purchase` for `userId`. Resolves with false if its receipt is already pending for another account. */
export async function claimPurchase(
  secureStore: SecureStore,
  userId: string,
  purchase: Purchase,
): Promise<boolean> {
  let ownerId = userId;
  await updatePurchases(secureStore, (purchases) => {
    const existing = purchases.find(({ receipt }) => receipt === purchase.receipt);
    ownerId = existing?.userId ?? userId;
    return existing ? purchases : [...purchases, { ...purchase, userId }];
  });
  return ownerId === userId;
}

export function removePendingPurchase(secureStore: SecureStore, receipt: string): Promise<void> {
  return updatePurchases(secureStore, (purchases) =>
    purchases.filter((purchase) => purchase.receipt !== receipt),
  );
}
