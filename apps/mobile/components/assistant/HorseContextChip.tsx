import type { ReactElement } from 'react';

import { HorseAvatar } from '@/components/horses/HorseAvatar';
import { FilterChip } from '@/components/ui/FilterChip';
import { useHorses } from '@/hooks/useHorses';

interface HorseContextChipProps {
  horseId: string | null;
  onChange: (horseId: string | null) => void;
}

export function HorseContextChip({ horseId, onChange }: HorseContextChipProps): ReactElement | null {
  const options = useHorses()
    .allHorses.filter(({ id, archiveReason }) => archiveReason === null || id === horseId)
    .map((horse) => ({
      value: horse.id,
      label: horse.name,
      leading: <HorseAvatar color={horse.color} photoUri={horse.photoUri} size={28} />,
    }));
  if (options.length === 0) return null;
  return (
    <FilterChip title="Ask about" allLabel="No horse" options={options} value={horseId} onChange={onChange} />
  );
}
