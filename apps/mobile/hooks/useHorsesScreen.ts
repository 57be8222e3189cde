import { searchHorses } from '@hoofnote/domain/horseProfile';
import type { Horse } from '@hoofnote/domain/records';
import { joinDetails } from '@hoofnote/domain/text';
import { useState } from 'react';

import type { DueItem } from '@/lib/database/dueItems';

import { combineQueries, type QueryState } from './queryState';
import { useDueItems } from './useDueItems';
import { useHorses } from './useHorses';
import { useLogActions } from './useLogActions';

/** Past this many horses, cards take too much scrolling. */
const MAX_CARD_COUNT = 8;

export type HorseItem = Horse & { nextDueItem?: DueItem };

export interface HorsesScreen {
  query: QueryState;
  subtitle: string;
  hasActiveHorses: boolean;
  /** Shows rows instead of cards. */
  isCompact: boolean;
  isSearchable: boolean;
  search: string;
  setSearch: (search: string) => void;
  activeMatches: HorseItem[];
  archivedMatches: Horse[];
  addHorse: () => void;
}

export function useHorsesScreen(): HorsesScreen {
  const { query, allHorses, activeHorses } = useHorses();
  const due = useDueItems();
  const [search, setSearch] = useState('');
  const matches = searchHorses(allHorses, search);
  const archivedCount = allHorses.length - activeHorses.length;

  return {
    query: combineQueries(query, due.query),
    subtitle: query.isLoading
      ? ''
      : joinDetails(`${activeHorses.length} in your care`, archivedCount > 0 && `${archivedCount} archived`),
    hasActiveHorses: activeHorses.length > 0,
    isCompact: activeHorses.length > MAX_CARD_COUNT,
    isSearchable: allHorses.length > MAX_CARD_COUNT || search !== '',
    search,
    setSearch,
    activeMatches: matches
      .filter((horse) => horse.archiveReason === null)
      .map((horse) => ({ ...horse, nextDueItem: due.dueItems.find((item) => item.horseId === horse.id) })),
    archivedMatches: matches.filter((horse) => horse.archiveReason !== null),
    addHorse: useLogActions().addHorse,
  };
}
