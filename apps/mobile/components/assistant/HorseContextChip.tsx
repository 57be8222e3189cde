import type { ReactElement } from 'react';

import { buildHorseOption } from '@/components/horses/buildHorseOption';
import { FilterChip } from '@/components/ui/FilterChip';
import { useHorses } from '@/hooks/useHorses';

interface HorseContextChipProps {
  horseId: string | null;
  onChange: (horseId: string | null) => void;
}

export function HorseContextChip({ horseId, onChange }: HorseContextChipProps): ReactElement | null {
  const options = useHorses()
    .allHorses.filter(({ id, archiveReason }) => archiveReason === null || id === horseId)
    .map(buildHorseOption);
  if (options.length === 0) return null;
  return (
    <FilterChip title="Ask about" allLabel="No horse" options={options} value={horseId} onChange={onChange} />
  );
}
