import type { ReactElement } from 'react';

import { Field } from '@/components/ui/fields/Field';

import { ChipGrid, type ChipGridProps } from './ChipGrid';

export function ChoiceField<Value>(props: ChipGridProps<Value>): ReactElement {
  return (
    <Field label={props.label}>
      <ChipGrid {...props} />
    </Field>
  );
}
