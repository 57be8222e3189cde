import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';

interface YearChipsProps {
  years: number[];
  value: number;
  onChange: (year: number) => void;
}

export function YearChips({ years, value, onChange }: YearChipsProps): ReactElement {
  return (
    <ChipScroller>
      {years.map((year) => (
        <Chip key={year} label={String(year)} isSelected={year === value} onPress={() => onChange(year)} />
      ))}
    </ChipScroller>
  );
}
