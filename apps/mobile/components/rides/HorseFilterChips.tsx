import type { ReactElement } from 'react';

import { buildHorseOption } from '@/components/horses/buildHorseOption';
import { Chip } from '@/components/ui/Chip';
import { FilterChip } from '@/components/ui/FilterChip';
import type { HorseFilter } from '@/hooks/useHorseFilter';

const ALL_LABEL = 'All horses';
const MAX_CHIP_COUNT = 5;

/** A chip for each horse in a small barn, and a sheet otherwise. */
export function HorseFilterChips({ horses, horseId, selectHorse }: HorseFilter): ReactElement {
  const options = horses.map(buildHorseOption);

  if (options.length > MAX_CHIP_COUNT)
    return (
      <FilterChip
        title="Horse"
        allLabel={ALL_LABEL}
        options={options}
        value={horseId}
        onChange={selectHorse}
      />
    );
  return (
    <>
      {[{ value: null, label: ALL_LABEL }, ...options].map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          lineCount={1}
          isSelected={value === horseId}
          onPress={() => selectHorse(value)}
        />
      ))}
    </>
  );
}
