import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/fields/SelectField';
import type { FieldBinding } from '@/hooks/useField';
import { useHorses } from '@/hooks/useHorses';

import { HorseAvatar } from './HorseAvatar';

/** Offers the horses that are not archived, and the one that is already chosen. */
export function HorseSelectField({ value, onChange, error }: FieldBinding<string>): ReactElement {
  const options = useHorses()
    .allHorses.filter((horse) => horse.archiveReason === null || horse.id === value)
    .map(({ id, name, color, photoUri }) => ({
      value: id,
      label: name,
      leading: <HorseAvatar color={color} photoUri={photoUri} size={28} />,
    }));
  return <SelectField label="Horse" options={options} value={value} onChange={onChange} error={error} />;
}
