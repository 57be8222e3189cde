import type { ReactElement } from 'react';

import { HorsePhotoField } from '@/components/photos/HorsePhotoField';
import { Card } from '@/components/ui/Card';
import { SuggestionField } from '@/components/ui/fields/SuggestionField';
import { TextField } from '@/components/ui/fields/TextField';
import { useField } from '@/hooks/useField';
import type { HorseControl } from '@/hooks/useHorseForm';
import { LISTED_BREEDS, LISTED_COLORS } from '@/lib/forms/horseForm';

export function HorseNameCard({ control }: { control: HorseControl }): ReactElement {
  const color = useField(control, 'color');
  const photo = useField(control, 'photoUri');
  return (
    <Card>
      <TextField label="Name" {...useField(control, 'name')} autoCapitalize="words" autoCorrect={false} />
      <SuggestionField label="Breed" {...useField(control, 'breed')} suggestions={LISTED_BREEDS} isOptional />
      <SuggestionField label="Color" {...color} suggestions={LISTED_COLORS} isOptional />
      <HorsePhotoField value={photo.value} onChange={photo.onChange} color={color.value} />
    </Card>
  );
}
