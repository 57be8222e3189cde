import type { ReactElement } from 'react';

import { PlanRemainder } from '@/components/plan/PlanRemainder';
import { buildBlockItem, buildSectionItems, type ListItem } from '@/components/ui/listItems';
import type { HorseItem, HorsesScreen } from '@/hooks/useHorsesScreen';

import { HorseCard } from './HorseCard';
import { HorseRow } from './HorseRow';
import { NoHorsesState } from './NoHorsesState';

function renderRow(horse: HorseItem): ReactElement {
  return <HorseRow horse={horse} />;
}

function buildActiveItems({ hasActiveHorses, isCompact, search, activeMatches }: HorsesScreen): ListItem[] {
  if (!hasActiveHorses && search === '') return [buildBlockItem('no-horses', <NoHorsesState />)];
  return isCompact
    ? buildSectionItems('active', null, activeMatches, renderRow)
    : activeMatches.map((horse) => buildBlockItem(horse.id, <HorseCard horse={horse} />));
}

/** The horses in the owner's care, then the archived ones. Empty only when a search matches nothing. */
export function buildHorseItems(screen: HorsesScreen): ListItem[] {
  const { archivedMatches } = screen;
  const archivedHeading = archivedMatches.length > 0 ? { title: 'Archived' } : null;
  const items = [
    ...buildActiveItems(screen),
    ...buildSectionItems('archived', archivedHeading, archivedMatches, renderRow),
  ];
  return items.length > 0 ? [...items, buildBlockItem('plan', <PlanRemainder type="horse" />)] : [];
}
