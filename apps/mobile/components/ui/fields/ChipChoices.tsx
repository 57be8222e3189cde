import type { ReactElement, ReactNode } from 'react';

import { Chip } from '../Chip';
import type { Option } from '../option';
import { Row } from '../Stack';

interface ChipChoicesProps<Value> {
  options: Option<Value>[];
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
  role: 'radio' | 'checkbox';
  /** Further chips at the end of the line. */
  children?: ReactNode;
}

/** Wrapping chips, one for each option. */
export function ChipChoices<Value>({
  options,
  isSelected,
  onPress,
  role,
  children,
}: ChipChoicesProps<Value>): ReactElement {
  return (
    <Row wrap>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          role={role}
          label={label}
          isSelected={isSelected(value)}
          onPress={() => onPress(value)}
        />
      ))}
      {children}
    </Row>
  );
}
