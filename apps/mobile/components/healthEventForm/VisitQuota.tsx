import type { ReactElement } from 'react';

import { PlanRemainder } from '@/components/plan/PlanRemainder';
import { Notice } from '@/components/ui/Notice';
import { usePlan } from '@/hooks/usePlan';

export function VisitQuota({ eventCount }: { eventCount: number }): ReactElement {
  const remainingCount = usePlan().getRemaining('healthEvent');
  if (remainingCount === null || eventCount <= Math.max(remainingCount, 1))
    return <PlanRemainder type="healthEvent" />;
  return (
    <Notice
      tone="warning"
      text={`This makes ${eventCount} health events, and the free plan has room for ${remainingCount} more.`}
    />
  );
}
