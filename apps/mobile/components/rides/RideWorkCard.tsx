import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/fields/Field';
import { SuggestionField } from '@/components/ui/fields/SuggestionField';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { RideControl } from '@/hooks/useRideForm';
import { LISTED_DISCIPLINES } from '@/lib/forms/rideForm';
import { useListRecentDisciplinesQuery } from '@/store/queries/rideQueries';

const COMMON_DURATIONS = ['30', '45', '60', '90'];
const DURATION_OPTIONS = COMMON_DURATIONS.map((minutes) => ({
  value: minutes,
  label: minutes,
  spokenLabel: `${minutes} minutes`,
}));

export function RideWorkCard({ control }: { control: RideControl }): ReactElement {
  const duration = useField(control, 'durationMin');
  const discipline = useField(control, 'discipline');
  const { data: recentDisciplines = [] } = useListRecentDisciplinesQuery();
  const [isOther, setIsOther] = useState(!COMMON_DURATIONS.includes(duration.value));

  function selectDuration(minutes: string): void {
    setIsOther(false);
    duration.onChange(minutes);
  }

  return (
    <Card>
      <Field label="Duration in minutes">
        <ChipGroup
          options={DURATION_OPTIONS}
          selection={isOther ? null : duration.value}
          onPress={selectDuration}
        >
          <Chip label="Other" isSelected={isOther} onPress={() => setIsOther(true)} />
        </ChipGroup>
        {isOther && (
          <TextField
            {...duration}
            label="Minutes"
            isLabelHidden
            unit="min"
            inputMode="numeric"
            selectTextOnFocus
          />
        )}
      </Field>
      <SuggestionField
        {...discipline}
        label="Discipline"
        suggestions={[...recentDisciplines, ...LISTED_DISCIPLINES]}
      />
    </Card>
  );
}
