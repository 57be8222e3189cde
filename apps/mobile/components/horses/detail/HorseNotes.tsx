import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';

const NOTE_FIELDS = [
  ['feed', 'Feed'],
  ['tack', 'Tack'],
  ['ownership', 'Ownership'],
  ['registeredName', 'Registered name'],
  ['microchip', 'Microchip'],
  ['passportNumber', 'Passport number'],
  ['insurer', 'Insurer'],
] as const;

export function HorseNotes({ horse }: { horse: Horse }): ReactElement {
  const recordedFields = NOTE_FIELDS.filter(([name]) => horse[name] !== null);
  return (
    <Column gap="md" style={{ paddingVertical: SPACING.xs }}>
      {recordedFields.length === 0 && (
        <AppText color="onSurfaceVariant">Nothing noted yet. Tap the pencil above to add these.</AppText>
      )}
      {recordedFields.map(([name, label]) => (
        <Column key={name}>
          <AppText variant="label" color="onSurfaceMuted">
            {label}
          </AppText>
          <AppText selectable>{horse[name]}</AppText>
        </Column>
      ))}
    </Column>
  );
}
