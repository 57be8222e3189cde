import type { ReactElement } from 'react';

import { ProScreenGuard } from '@/components/paywall/ProScreenGuard';
import { StatsView } from '@/components/stats/StatsView';

const TITLE = 'Ride stats';

export default function StatsScreen(): ReactElement {
  return (
    <ProScreenGuard
      feature="stats"
      title={TITLE}
      message="See your ratings over time, rides per week, disciplines and competition record."
    >
      <StatsView title={TITLE} />
    </ProScreenGuard>
  );
}
