import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { RideControl } from '@/hooks/useRideForm';

export function RideNotesCard({ control }: { control: RideControl }): ReactElement {
  const notes = useField(control, 'notes');
  const competition = useField(control, 'isCompetition');
  const placing = useField(control, 'placing');
  return (
    <Card>
      <TextField {...notes} label="Training notes" multiline />
      <SwitchField {...competition} label="Competition" />
      {(competition.value || placing.error) && (
        <TextField {...placing} label="Placing" placeholder="Such as 2nd" />
      )}
    </Card>
  );
}
