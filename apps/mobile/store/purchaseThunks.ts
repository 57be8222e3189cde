import { ApiError, sendRequest } from '@hoofnote/api-client';
import { isPro } from '@hoofnote/domain/plans';
import { createAction } from '@reduxjs/toolkit';

import { storeServerUser } from '@/lib/database/user';
import { claimPurchase, removePendingPurchase } from '@/lib/purchases/pendingPurchases';
import type { Billing, ProductId, Purchase } from '@/lib/services/billing';

import { type Account, requireAccount } from './appContext';
import { syncNow } from './recordThunks';
import { databaseChanged } from './syncSlice';
import { toastShown } from './toastSlice';
import type { AppThunk } from './types';

/** When receipts have different outcomes, the earliest in this list is reported. */
const VERIFICATION_OUTCOMES = [
  'active',
  'pending',
  'notStored',
  'otherAccount',
  'invalid',
  'expired',
] as const;

type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number];

export type PurchaseOutcome =
  VerificationOutcome | 'cancelled' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

/** A stored purchase got no final answer from the server. */
export const verificationDeferred = createAction('purchases/verificationDeferred');

async function sendReceipt(account: Account, { productId, receipt }: Purchase): Promise<VerificationOutcome> {
  try {
    const user = await sendRequest((signal) =>
      account.api.POST('/entitlements/verify', { body: { productId, receipt }, signal }),
    );
    await account.database.runTransaction((transaction) => storeServerUser(transaction, user));
    return isPro(user, new Date()) ? 'active' : 'expired';
  } catch (error) {
    if (!(error instanceof ApiError) || error.failure.kind !== 'refused') return 'pending';
    return error.failure.code === 'receipt_in_use' ? 'otherAccount' : 'invalid';
  }
}

/** Sends a stored `purchase` of `account`, and removes it once the server has accepted or refused it. */
export function verifyPurchase(account: Account, purchase: Purchase): AppThunk<Promise<VerificationOutcome>> {
  return async (dispatch, _getState, { services }) => {
    const outcome = await sendReceipt(account, purchase);
    if (outcome !== 'pending') await removePendingPurchase(services.secureStore, purchase.receipt);
    dispatch(databaseChanged([]));
    if (outcome === 'active') {
      dispatch(toastShown({ message: 'Welcome to Hoofnote Pro' }));
      // Uploads the records that the free limit held back.
      void dispatch(syncNow());
    }
    return outcome;
  };
}

/** Stores each of `purchases` before its request, so that a crash or an outage loses none. */
function redeemPurchases(account: Account, purchases: Purchase[]): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) => {
    async function redeemPurchase(purchase: Purchase): Promise<VerificationOutcome> {
      const isOwner = await claimPurchase(services.secureStore, account.userId, purchase);
      return isOwner ? dispatch(verifyPurchase(account, purchase)) : 'otherAccount';
    }

    const outcomes = await Promise.all(
      purchases.map((purchase) => redeemPurchase(purchase).catch(() => 'notStored' as const)),
    );
    if (outcomes.includes('pending')) dispatch(verificationDeferred());
    return VERIFICATION_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'nothingToRestore';
  };
}

export function purchaseProduct(billing: Billing, productId: ProductId): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, context) => {
    // The buyer is the account that is open now, even if its session ends while the store is on screen.
    const account = requireAccount(context);
    return billing.purchase(productId).then(
      (purchase) => (purchase ? dispatch(redeemPurchases(account, [purchase])) : 'cancelled'),
      () => 'purchaseFailed',
    );
  };
}

export function restorePurchases(billing: Billing): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, context) => {
    const account = requireAccount(context);
    return billing.restore().then(
      (purchases) => dispatch(redeemPurchases(account, purchases)),
      () => 'restoreFailed',
    );
  };
}
