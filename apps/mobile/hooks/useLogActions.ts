import { ROUTES } from '@/constants/routes';

import { usePlan } from './usePlan';

interface LogActions {
  addHorse: () => void;
  logRide: () => void;
  logHealthEvent: () => void;
}

/** Each opens its form, for `horseId` if given, or the Paywall at the free limit. */
export function useLogActions(horseId?: string | null): LogActions {
  const { openNewRecord } = usePlan();
  const params = horseId ? { horseId } : {};
  return {
    addHorse: () => openNewRecord('horse', ROUTES.horseForm()),
    logRide: () => openNewRecord('ride', ROUTES.rideForm(params)),
    logHealthEvent: () => openNewRecord('healthEvent', ROUTES.healthEventForm(params)),
  };
}
