import type { Horse } from '@hoofnote/domain/records';
import { useMemo } from 'react';

import { useListHorsesQuery } from '@/store/queries/recordQueries';

import type { QueryState } from './queryState';

interface Horses {
  query: QueryState;
  allHorses: Horse[];
  /** The horses that are not archived, which are the ones that pickers offer. */
  activeHorses: Horse[];
}

export function useHorses(): Horses {
  const query = useListHorsesQuery();
  const lists = useMemo(() => {
    const allHorses = query.data ?? [];
    return { allHorses, activeHorses: allHorses.filter((horse) => horse.archiveReason === null) };
  }, [query.data]);
  return { query, ...lists };
}
