import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { listCare } from '@/lib/forms/visit/visitPlan';

export function VisitNotesCard({ control, values, event }: VisitCardProps): ReactElement {
  const notes = useField(control, 'notes');
  const { value: lotNumbers, onChange, error } = useField(control, 'lotNumbers');
  const vaccines = listCare(values).filter((care) => care.vaccineName !== null);
  return (
    <Card>
      <TextField {...notes} label="Notes" multiline />
      {vaccines.length > 0 && (
        <Disclosure
          label="More details"
          isInitiallyOpen={Boolean(event?.lotNumber)}
          isForcedOpen={Boolean(error)}
        >
          {vaccines.map(({ key, vaccineName }) => (
            <TextField
              key={key}
              label={vaccines.length === 1 ? 'Lot number' : `Lot number: ${vaccineName}`}
              value={lotNumbers[key] ?? ''}
              onChange={(text) => onChange({ ...lotNumbers, [key]: text })}
              error={error}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          ))}
        </Disclosure>
      )}
    </Card>
  );
}
