import { listRideInsights, type RideInsight } from '@hoofnote/domain/rideInsights';
import type { RideStats } from '@hoofnote/domain/rideStats';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import type { ToneIcon } from '@/constants/icons';

import { StatsCard } from './StatsCard';

const INSIGHT_ICONS: Record<RideInsight['kind'], ToneIcon> = {
  discipline: { icon: 'star-outline', tone: 'warning' },
  horse: { icon: 'horse', tone: 'primary' },
  duration: { icon: 'clock-outline', tone: 'teal' },
  workload: { icon: 'scale-balance', tone: 'violet' },
};

export function InsightsCard(stats: RideStats): ReactElement | null {
  const insights = listRideInsights(stats);
  if (insights.length === 0) return null;
  return (
    <StatsCard title="Insights">
      {insights.map(({ kind, text }) => (
        <Row key={kind} gap="md">
          <IconTile {...INSIGHT_ICONS[kind]} />
          <AppText>{text}</AppText>
        </Row>
      ))}
    </StatsCard>
  );
}
