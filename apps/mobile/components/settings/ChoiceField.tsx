import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Field, type FieldProps } from '@/components/ui/fields/Field';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/Stack';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few choices, as chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={{ gap: 6 }}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
