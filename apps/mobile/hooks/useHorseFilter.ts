import type { Horse } from '@hoofnote/domain/records';
import { useState } from 'react';

export interface HorseFilter {
  horses: Horse[];
  /** Null for all horses. */
  horseId: string | null;
  selectHorse: (horseId: string | null) => void;
}

/** Falls back to all horses when the selected one is no longer among `horses`. */
export function useHorseFilter(horses: Horse[]): HorseFilter {
  const [selectedId, selectHorse] = useState<string | null>(null);
  return { horses, horseId: horses.some(({ id }) => id === selectedId) ? selectedId : null, selectHorse };
}
