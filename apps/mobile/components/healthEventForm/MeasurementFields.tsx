import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useHorses } from '@/hooks/useHorses';

interface MeasurementFieldsProps extends VisitCardProps {
  label: string;
  unit: string;
  getHint?: (text: string) => string | undefined;
}

/** One number for each chosen horse. */
export function MeasurementFields({
  control,
  values,
  label,
  unit,
  getHint,
}: MeasurementFieldsProps): ReactElement {
  const { value: measurements, onChange } = useField(control, 'measurements');
  const { errors } = useFormState({ control, name: 'measurements' });
  const horses = useHorses().allHorses.filter(({ id }) => values.horseIds.includes(id));

  if (horses.length === 0)
    return <AppText color="onSurfaceMuted">Choose a horse to enter the result.</AppText>;
  return (
    <>
      {horses.map(({ id, name }) => (
        <TextField
          key={id}
          label={horses.length === 1 ? label : `${label}: ${name}`}
          value={measurements[id] ?? ''}
          onChange={(text) => onChange({ ...measurements, [id]: text })}
          error={errors.measurements?.[id]?.message}
          hint={getHint?.(measurements[id] ?? '')}
          unit={unit}
          inputMode="decimal"
        />
      ))}
    </>
  );
}
