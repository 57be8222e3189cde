import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { buildTimelineSections } from '@/components/health/buildTimelineSections';
import { WeightTrendCard } from '@/components/horses/weight/WeightTrendCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWeightTrendScreen } from '@/hooks/useWeightTrendScreen';

export default function WeightTrendScreen(): ReactElement {
  const { horseId = '' } = useLocalSearchParams<{ horseId?: string }>();
  const { query, horse, checks, events, loadMore, logWeight } = useWeightTrendScreen(horseId);
  if (!horse) return <PlaceholderScreen title="Weight trend" query={query} />;
  return (
    <ListScreen
      header={<ScreenHeader title="Weight trend" subtitle={horse.name} />}
      footer={horse.archiveReason === null && <Button icon="scale" label="Log weight" onPress={logWeight} />}
      query={query}
      items={buildTimelineSections(events, { isHorseHidden: true })}
      onEndReached={loadMore}
      empty={
        <EmptyState
          icon="chart-line"
          title="No weight checks yet"
          message="Each check becomes a point on the chart. A measuring tape is enough for an estimate."
        />
      }
    >
      {checks && <WeightTrendCard checks={checks} />}
    </ListScreen>
  );
}
