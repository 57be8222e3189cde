import { router } from 'expo-router';
import { useEffect } from 'react';

import { type ProFeature, ROUTES } from '@/constants/routes';
import { toastShown } from '@/store/toastSlice';

import { useAction } from './useAction';
import { usePlan } from './usePlan';
import { useAppDispatch } from './useStore';

export interface ShareButtonState {
  isLocked: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/** A button that runs `share` for Pro, and opens the Paywall otherwise. A failure is shown as a toast. */
export function useShareAction(feature: ProFeature, share: () => Promise<void>): ShareButtonState {
  const dispatch = useAppDispatch();
  const { isPro } = usePlan();
  const { run, isRunning, errorMessage } = useAction();

  useEffect(() => {
    if (errorMessage) dispatch(toastShown({ message: errorMessage }));
  }, [dispatch, errorMessage]);

  return {
    isLocked: !isPro,
    isBusy: isRunning,
    onPress: () => (isPro ? run(share) : router.navigate(ROUTES.paywall({ reason: feature }))),
  };
}
