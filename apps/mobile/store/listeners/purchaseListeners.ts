import { isAnyOf } from '@reduxjs/toolkit';

import { listPendingPurchases, removePendingPurchase } from '@/lib/purchases/pendingPurchases';
import { getRetryDelayMs } from '@/lib/sync/backoff';

import { appForegrounded, connectivityChanged } from '../deviceSlice';
import { verificationDeferred, verifyPurchase } from '../purchaseThunks';
import { accountOpened, signedOut } from '../sessionSlice';
import { toastShown } from '../toastSlice';
import type { StartListening } from '../types';

export function addPurchaseListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(accountOpened, appForegrounded, connectivityChanged, verificationDeferred, signedOut),
    async effect(action, { dispatch, getState, cancelActiveListeners, delay, extra: { account, services } }) {
      cancelActiveListeners();
      if (!account || !getState().device.isOnline) return;
      for (let failureCount = verificationDeferred.match(action) ? 1 : 0; ; failureCount++) {
        if (failureCount > 0) await delay(getRetryDelayMs(failureCount));
        const purchases = await listPendingPurchases(services.secureStore, account.userId);
        const outcomes = await Promise.all(
          purchases.map((purchase) => dispatch(verifyPurchase(account, purchase))),
        );
        if (outcomes.includes('invalid') || outcomes.includes('otherAccount'))
          dispatch(toastShown({ message: 'Your purchase couldn’t be confirmed for this account' }));
        if (!outcomes.includes('pending')) return;
      }
    },
  });

  // A deleted account can never redeem its purchases, so they become available to another account's Restore.
  startListening({
    actionCreator: signedOut,
    async effect({ payload: { reason } }, { getState, extra: { services } }) {
      const { user } = getState().session;
      if (reason !== 'accountDeleted' || !user) return;
      for (const { receipt } of await listPendingPurchases(services.secureStore, user.id))
        await removePendingPurchase(services.secureStore, receipt);
    },
  });
}
