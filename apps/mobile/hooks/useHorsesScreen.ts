import type { Horse } from '@hoofnote/domain/records';

import type { DueItem } from '@/lib/database/dueItems';

import { combineQueries, type QueryState } from './queryState';
import { useDueItems } from './useDueItems';
import { useHorses } from './useHorses';
import { useLogActions } from './useLogActions';

interface HorsesScreen {
  query: QueryState;
  cards: { horse: Horse; nextDueItem?: DueItem }[];
  subtitle: string;
  addHorse: () => void;
}

export function useHorsesScreen(): HorsesScreen {
  const { query, activeHorses } = useHorses();
  const due = useDueItems();
  return {
    query: combineQueries(query, due.query),
    cards: activeHorses.map((horse) => ({
      horse,
      nextDueItem: due.dueItems.find((item) => item.horseId === horse.id),
    })),
    subtitle: query.isLoading ? '' : `${activeHorses.length} in your care`,
    addHorse: useLogActions().addHorse,
  };
}
