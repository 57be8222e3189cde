import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { FirstHorseCards } from '@/components/dashboard/FirstHorseCards';
import { NothingDueCard } from '@/components/dashboard/NothingDueCard';
import { ThisWeekSection } from '@/components/dashboard/ThisWeekSection';
import { buildDueSection } from '@/components/due/buildDueSection';
import { buildBlockItem } from '@/components/ui/listItems';
import { useDashboardScreen } from '@/hooks/useDashboardScreen';

export default function DashboardScreen(): ReactElement {
  const { query, hasHorses, headline, soonItems, laterItems } = useDashboardScreen();
  const items = [
    ...(soonItems.length > 0
      ? buildDueSection({ title: 'Upcoming', detail: 'Next 30 days' }, soonItems)
      : [buildBlockItem('nothing-due', <NothingDueCard hasLaterItems={laterItems.length > 0} />)]),
    buildBlockItem('week', <ThisWeekSection />),
    ...buildDueSection({ title: 'Later' }, laterItems),
  ];
  return (
    <TabScreen query={query} items={hasHorses ? items : []} empty={<FirstHorseCards />}>
      <DashboardHeader {...headline} hasHorses={hasHorses} />
    </TabScreen>
  );
}
