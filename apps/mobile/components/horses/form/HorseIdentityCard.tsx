import { type Sex, SEX_LABELS } from '@hoofnote/domain/horseProfile';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { Field } from '@/components/ui/fields/Field';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { HorseControl } from '@/hooks/useHorseForm';

const SEX_OPTIONS = (Object.keys(SEX_LABELS) as Sex[]).map((value) => ({ value, label: SEX_LABELS[value] }));

export function HorseIdentityCard({ control }: { control: HorseControl }): ReactElement {
  const sex = useField(control, 'sex');
  const medicalAlerts = useField(control, 'medicalAlerts');
  const registeredName = useField(control, 'registeredName');
  const microchip = useField(control, 'microchip');
  const passportNumber = useField(control, 'passportNumber');
  const insurer = useField(control, 'insurer');
  const hasError = [medicalAlerts, registeredName, microchip, passportNumber, insurer].some(
    (field) => field.error,
  );

  return (
    <Card>
      <Disclosure label="More details" isForcedOpen={hasError}>
        <TextField
          label="Allergies or conditions"
          {...medicalAlerts}
          hint="Shown on the profile and the Emergency Card."
          multiline
        />
        <Field label="Sex">
          <ChipGroup
            options={SEX_OPTIONS}
            selection={sex.value}
            onPress={(value) => sex.onChange(sex.value === value ? null : value)}
          />
        </Field>
        <TextField label="Registered name" {...registeredName} autoCapitalize="words" autoCorrect={false} />
        <TextField label="Microchip" {...microchip} autoCapitalize="characters" autoCorrect={false} />
        <TextField
          label="Passport number"
          {...passportNumber}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField label="Insurer" {...insurer} autoCapitalize="words" />
      </Disclosure>
    </Card>
  );
}
