import { type ReactElement, useState } from 'react';

import { Chip } from './Chip';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';

interface FilterChipProps<Value> {
  title: string;
  /** The label of the choice that turns the filter off, such as "All horses". */
  allLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A chip that shows the current choice and opens a sheet of the others. */
export function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? allLabel;
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        lineCount={1}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={title}
          options={[{ value: null, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
