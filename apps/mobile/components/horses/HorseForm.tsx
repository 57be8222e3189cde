import type { Horse } from '@hoofnote/domain/records';
import { getWeightUnit } from '@hoofnote/domain/units';
import type { ReactElement } from 'react';

import { PlanRemainder } from '@/components/plan/PlanRemainder';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { SideBySide } from '@/components/ui/SideBySide';
import { useField } from '@/hooks/useField';
import { useHorseForm } from '@/hooks/useHorseForm';
import { useUser } from '@/hooks/useUser';

export function HorseForm({ horse }: { horse: Horse | null }): ReactElement {
  const { units } = useUser();
  const { control, submission } = useHorseForm(horse);
  return (
    <FormScreen title={horse ? 'Edit horse' : 'Add horse'} submitLabel="Save horse" submission={submission}>
      <Card>
        <TextField label="Name" {...useField(control, 'name')} autoCapitalize="words" autoCorrect={false} />
        <TextField label="Breed" {...useField(control, 'breed')} />
        <TextField label="Color" {...useField(control, 'color')} />
      </Card>
      <Card>
        <SideBySide>
          <TextField label="Height" {...useField(control, 'heightHands')} inputMode="decimal" unit="hands" />
          <TextField
            label="Weight"
            {...useField(control, 'weightKg')}
            inputMode="decimal"
            unit={getWeightUnit(units)}
          />
        </SideBySide>
        <TextField label="Birth year" {...useField(control, 'birthYear')} inputMode="numeric" />
      </Card>
      <Card>
        <TextField label="Feed" {...useField(control, 'feed')} multiline />
        <TextField label="Tack" {...useField(control, 'tack')} multiline />
        <TextField label="Ownership" {...useField(control, 'ownership')} multiline />
      </Card>
      {!horse && <PlanRemainder type="horse" />}
    </FormScreen>
  );
}
