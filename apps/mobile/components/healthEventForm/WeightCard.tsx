import { getWeightUnit } from '@hoofnote/domain/units';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useUser } from '@/hooks/useUser';

import { MeasurementFields } from './MeasurementFields';
import { WeightEstimate } from './WeightEstimate';

export function WeightCard(props: VisitCardProps): ReactElement {
  const { units } = useUser();
  const { value: measurements, onChange } = useField(props.control, 'measurements');
  const [horseId, ...otherIds] = props.values.horseIds;
  return (
    <Card>
      <MeasurementFields {...props} label="Weight" unit={getWeightUnit(units)} />
      {horseId && otherIds.length === 0 && (
        <Disclosure label="Estimate from girth and length">
          <WeightEstimate onAccept={(weight) => onChange({ ...measurements, [horseId]: String(weight) })} />
        </Disclosure>
      )}
    </Card>
  );
}
