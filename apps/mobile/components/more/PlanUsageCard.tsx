import { FREE_LIMITS, type LimitedType } from '@hoofnote/domain/plans';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SideBySide } from '@/components/ui/SideBySide';
import { Column } from '@/components/ui/Stack';
import { usePlan } from '@/hooks/usePlan';

const METER_LABELS: Record<LimitedType, string> = {
  horse: 'Horses',
  ride: 'Rides',
  healthEvent: 'Health events',
};

/** What is left of each free limit. */
export function PlanUsageCard({ lapsedNotice }: { lapsedNotice: string | null }): ReactElement {
  return (
    <Card>
      {lapsedNotice && <Notice tone="warning" text={lapsedNotice} />}
      <SideBySide>
        <LimitMeter type="horse" />
        <LimitMeter type="ride" />
        <LimitMeter type="healthEvent" />
      </SideBySide>
    </Card>
  );
}

function LimitMeter({ type }: { type: LimitedType }): ReactElement {
  const remainingCount = usePlan().getRemaining(type);
  const limit = FREE_LIMITS[type];
  return (
    <Column accessible gap="xs">
      <AppText variant="label" color="onSurfaceVariant">
        {METER_LABELS[type]}
      </AppText>
      <AppText variant="row" color={remainingCount === 0 ? 'warning' : 'onSurface'}>
        {`${remainingCount ?? '–'} of ${limit} left`}
      </AppText>
      <ProgressBar fraction={(remainingCount ?? 0) / limit} />
    </Column>
  );
}
