import { FREE_LIMITS, type LimitedType } from '@hoofnote/domain/plans';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { usePlan } from '@/hooks/usePlan';

export const LIMITED_TYPE_LABELS: Record<LimitedType, string> = {
  horse: 'horses',
  ride: 'rides',
  healthEvent: 'health events',
};

/** How many more records of `type` the free plan allows. Nothing on Pro. */
export function PlanRemainder({ type }: { type: LimitedType }): ReactElement | null {
  const remainingCount = usePlan().getRemaining(type);
  if (remainingCount === null) return null;
  return (
    <AppText variant="caption" color="onSurfaceVariant" isCentered>
      {`${remainingCount} of ${FREE_LIMITS[type]} free ${LIMITED_TYPE_LABELS[type]} left`}
    </AppText>
  );
}
