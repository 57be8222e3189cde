import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { ROUTES } from '@/constants/routes';
import { PlanLimitError } from '@/lib/database/planUsage';
import { describeFailure } from '@/lib/forms/failureMessages';

export interface Action {
  isRunning: boolean;
  errorMessage: string | null;
  /** Ignores a call made while another runs, so that a double tap acts once. */
  run: (operation: () => Promise<unknown>) => void;
}

/** Runs a save or a request, and words its failure. The free limit opens the Paywall instead. */
export function useAction(): Action {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runOnce(operation: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await operation();
    } catch (error) {
      if (error instanceof PlanLimitError) router.navigate(ROUTES.paywall({ reason: error.limitedType }));
      else setErrorMessage(describeFailure(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, errorMessage, run: (operation) => void runOnce(operation) };
}
