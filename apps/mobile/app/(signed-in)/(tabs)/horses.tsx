import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { HorseCard } from '@/components/horses/HorseCard';
import { NoHorsesState } from '@/components/horses/NoHorsesState';
import { Button } from '@/components/ui/Button';
import { buildBlockItem } from '@/components/ui/listItems';
import { TabHeader } from '@/components/ui/TabHeader';
import { useHorsesScreen } from '@/hooks/useHorsesScreen';

export default function HorsesScreen(): ReactElement {
  const { query, cards, subtitle, addHorse } = useHorsesScreen();
  const items = cards.map((card) => buildBlockItem(card.horse.id, <HorseCard {...card} />));
  return (
    <TabScreen query={query} items={items} empty={<NoHorsesState />}>
      <TabHeader
        title="Horses"
        subtitle={subtitle}
        actions={<Button variant="accent" shape="circle" icon="plus" label="Add horse" onPress={addHorse} />}
      />
    </TabScreen>
  );
}
