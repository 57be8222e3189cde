import { toggleValue } from '@hoofnote/domain/collections';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/fields/Field';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useHorses } from '@/hooks/useHorses';
import { listCare, listPlannedEvents } from '@/lib/forms/visit/visitPlan';
import { getDoseKey } from '@/lib/forms/visit/visitValues';

/** Lets one horse of a visit go without one of its vaccines. */
export function DosesField({ control, values }: VisitCardProps): ReactElement | null {
  const { value: skippedDoses, onChange } = useField(control, 'skippedDoses');
  const horses = useHorses().allHorses.filter(({ id }) => values.horseIds.includes(id));
  const vaccineNames = listCare(values).flatMap((care) => care.vaccineName ?? []);
  const hasSkippedDose = listPlannedEvents(values).length < horses.length * vaccineNames.length;
  if (!hasSkippedDose && (horses.length < 2 || vaccineNames.length < 2)) return null;

  return (
    <>
      <Divider />
      <Disclosure label="Who had what" isInitiallyOpen={hasSkippedDose}>
        {horses.map((horse) => (
          <Field key={horse.id} label={horse.name}>
            <ChipGroup
              options={vaccineNames.map((name) => ({
                value: name,
                label: name,
                spokenLabel: `${name} for ${horse.name}`,
              }))}
              selection={vaccineNames.filter((name) => !skippedDoses.includes(getDoseKey(horse.id, name)))}
              onPress={(name) => onChange(toggleValue(skippedDoses, getDoseKey(horse.id, name)))}
            />
          </Field>
        ))}
      </Disclosure>
    </>
  );
}
