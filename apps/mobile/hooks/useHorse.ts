import type { Horse } from '@hoofnote/domain/records';

import type { QueryState } from './queryState';
import { useHorses } from './useHorses';

/** `horse` is undefined while `query` loads, and when no horse has `id`. */
export function useHorse(id: string | undefined): { query: QueryState; horse?: Horse } {
  const { query, allHorses } = useHorses();
  return { query, horse: allHorses.find((horse) => horse.id === id) };
}
