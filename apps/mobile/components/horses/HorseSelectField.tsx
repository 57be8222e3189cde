import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/fields/SelectField';
import type { FieldBinding } from '@/hooks/useField';
import { useHorses } from '@/hooks/useHorses';

import { buildHorseOption } from './buildHorseOption';

/** Offers the horses that are not archived, and the one that is already chosen. */
export function HorseSelectField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  const options = useHorses()
    .allHorses.filter((horse) => horse.archiveReason === null || horse.id === value)
    .map(buildHorseOption);
  return <SelectField label="Horse" options={options} value={value} onChange={onChange} error={error} />;
}
