import type { CareStatus } from '@hoofnote/domain/careStatus';

import { type HealthEventFormParams, ROUTES } from '@/constants/routes';

import { usePlan } from './usePlan';

interface LogCare {
  logWeight: () => void;
  logCare: (status: CareStatus) => void;
}

/** Each opens the Health Event Form for one kind of care, or the Paywall at the free limit. */
export function useLogCare(horseId: string): LogCare {
  const { openNewRecord } = usePlan();

  function openForm(params: HealthEventFormParams): void {
    openNewRecord('healthEvent', ROUTES.healthEventForm({ horseId, ...params }));
  }

  return {
    logWeight: () => openForm({ type: 'weight' }),
    logCare({ type, vaccineName, combinationName }) {
      const givenName = combinationName ?? vaccineName;
      openForm(givenName ? { type, vaccineName: givenName } : { type });
    },
  };
}
