import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { HorseControl } from '@/hooks/useHorseForm';

export function HorseNotesCard({ control }: { control: HorseControl }): ReactElement {
  return (
    <Card>
      <TextField
        label="Feed"
        {...useField(control, 'feed')}
        placeholder="Forage, feed, supplements"
        multiline
      />
      <TextField label="Tack" {...useField(control, 'tack')} placeholder="Saddle, bit, sizes" multiline />
      <TextField
        label="Ownership"
        {...useField(control, 'ownership')}
        placeholder="Owned, leased or shared"
        multiline
      />
    </Card>
  );
}
