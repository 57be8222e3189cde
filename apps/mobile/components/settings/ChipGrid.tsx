import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/option';
import { Column, Row } from '@/components/ui/Stack';
import { useIsCramped } from '@/hooks/useIsCramped';

export interface ChipGridProps<Value> {
  /** Spoken only. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One fewer is used when space is short. */
  columnCount?: number;
}

/** One choice of several, as chips that fill their rows. */
export function ChipGrid<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = 2,
}: ChipGridProps<Value>): ReactElement {
  // A tenth of the row is left for the gaps, and the cells grow into the rest.
  const basisPercent = 90 / (useIsCramped() ? columnCount - 1 : columnCount);
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Column key={option.label} style={{ flexGrow: 1, flexBasis: `${basisPercent}%` }}>
          <Chip
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </Column>
      ))}
    </Row>
  );
}
