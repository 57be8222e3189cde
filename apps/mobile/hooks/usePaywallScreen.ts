import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Billing, Product, ProductId } from '@/lib/services/billing';
import { type PurchaseOutcome, purchaseProduct, restorePurchases } from '@/store/purchaseThunks';
import { useHasPendingPurchaseQuery } from '@/store/queries/purchaseQueries';
import { useListProductsQuery } from '@/store/queries/remoteApi';
import type { AppThunk } from '@/store/types';

import { goBack } from './goBack';
import { useAction } from './useAction';
import { usePlan } from './usePlan';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export type PaywallStatus = 'pro' | 'pending' | 'noStore' | 'offline' | 'loading' | 'loadFailed' | 'ready';
type Operation = 'purchase' | 'restore';

export interface Paywall {
  status: PaywallStatus;
  products: Product[];
  selectedProduct: Product | undefined;
  selectProduct: (id: ProductId) => void;
  reloadProducts: () => void;
  runningOperation: Operation | null;
  /** Of the last purchase or restore. */
  outcome: PurchaseOutcome | null;
  purchase: () => void;
  restore: () => void;
}

/** Returns to the previous screen when Pro starts, also if a retry in the background starts it. */
function useCloseOnUpgrade(isPro: boolean): void {
  const [wasPro] = useState(isPro);
  useFocusEffect(
    useCallback(() => {
      if (isPro && !wasPro) goBack();
    }, [isPro, wasPro]),
  );
}

export function usePaywallScreen(): Paywall {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { isPro } = usePlan();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const productsQuery = useListProductsQuery(undefined, { skip: !isOnline, refetchOnMountOrArgChange: true });
  const pendingQuery = useHasPendingPurchaseQuery();
  const action = useAction();
  const [selectedId, setSelectedId] = useState<ProductId>('pro_annual');
  const [lastRun, setLastRun] = useState<{ operation: Operation; outcome: PurchaseOutcome | null }>();
  useCloseOnUpgrade(isPro);

  const products = productsQuery.data ?? [];
  const selectedProduct = products.find((product) => product.id === selectedId) ?? products[0];

  function getStatus(): PaywallStatus {
    if (isPro) return 'pro';
    if (pendingQuery.data) return 'pending';
    if (!billing) return 'noStore';
    if (!isOnline) return 'offline';
    if (pendingQuery.isLoading || (productsQuery.isFetching && !selectedProduct)) return 'loading';
    return selectedProduct ? 'ready' : 'loadFailed';
  }

  function runOperation(
    operation: Operation,
    buildThunk: (billing: Billing) => AppThunk<Promise<PurchaseOutcome>>,
  ): void {
    if (!billing) return;
    action.run(async () => {
      setLastRun({ operation, outcome: null });
      setLastRun({ operation, outcome: await dispatch(buildThunk(billing)) });
    });
  }

  return {
    status: getStatus(),
    products,
    selectedProduct,
    selectProduct: setSelectedId,
    reloadProducts: () => void productsQuery.refetch(),
    runningOperation: action.isRunning && lastRun ? lastRun.operation : null,
    outcome: lastRun?.outcome ?? null,
    purchase: () =>
      selectedProduct && runOperation('purchase', (store) => purchaseProduct(store, selectedProduct.id)),
    restore: () => runOperation('restore', restorePurchases),
  };
}
