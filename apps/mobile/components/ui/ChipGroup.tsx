import type { ReactElement, ReactNode } from 'react';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Chip } from './Chip';
import type { Option } from './option';
import { Row } from './Stack';

interface ChipGroupProps<Value> {
  options: (Option<Value> & { spokenLabel?: string })[];
  /** One value makes the chips radio buttons, and an array makes them checkboxes. */
  selection: Value | Value[] | null;
  onPress: (value: Value) => void;
  /** Makes the chips fill rows of this many, or one fewer when space is short. */
  columnCount?: number;
  /** Further chips at the end of the line. */
  children?: ReactNode;
}

/** Wrapping chips, one for each option. */
export function ChipGroup<Value>({
  options,
  selection,
  onPress,
  columnCount,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const isMultiple = Array.isArray(selection);
  // A tenth of the row is left for the gaps, and the chips grow into the rest.
  const basisPercent = columnCount && 90 / (isNarrowLayout ? columnCount - 1 : columnCount);
  return (
    <Row wrap role={isMultiple ? undefined : 'radiogroup'}>
      {options.map(({ value, label, spokenLabel }) => (
        <Chip
          key={String(value)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={label}
          accessibilityLabel={spokenLabel}
          isSelected={isMultiple ? selection.includes(value) : selection === value}
          onPress={() => onPress(value)}
          style={basisPercent ? { flexGrow: 1, flexBasis: `${basisPercent}%`, maxWidth: '100%' } : undefined}
        />
      ))}
      {children}
    </Row>
  );
}
