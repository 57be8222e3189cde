import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { buildDueSection } from '@/components/due/buildDueSection';
import { buildTimelineSections } from '@/components/health/buildTimelineSections';
import { HealthEmptyState } from '@/components/health/HealthEmptyState';
import { HealthFilters } from '@/components/health/HealthFilters';
import { HealthHeader } from '@/components/health/HealthHeader';
import { useHealthScreen } from '@/hooks/useHealthScreen';

export default function HealthScreen(): ReactElement {
  const { query, filter, isFiltered, changeFilter, clearFilter, dueSoonItems, events, loadMore } =
    useHealthScreen();
  const items = [
    ...buildDueSection({ title: 'Due Soon', detail: 'Next 30 days' }, dueSoonItems),
    ...buildTimelineSections(events),
  ];
  return (
    <TabScreen
      query={query}
      items={items}
      onEndReached={loadMore}
      empty={<HealthEmptyState isFiltered={isFiltered} onClearFilter={clearFilter} />}
    >
      <HealthHeader filter={filter} />
      <HealthFilters filter={filter} onChange={changeFilter} />
    </TabScreen>
  );
}
