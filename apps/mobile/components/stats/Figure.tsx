import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';

export interface FigureProps {
  value: string;
  label: string;
  /** Replaces an abbreviated `value` for screen readers. */
  spokenValue?: string;
  isOnHeader?: boolean;
}

/** A number above its label, which a screen reader reads as one. */
export function Figure({ value, label, spokenValue = value, isOnHeader }: FigureProps): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label}: ${spokenValue}`} style={{ gap: 2 }}>
      <AppText variant="compactTitle" color={isOnHeader ? 'onHeader' : 'primary'}>
        {value}
      </AppText>
      <AppText variant="caption" color={isOnHeader ? 'onHeaderVariant' : 'onSurfaceMuted'}>
        {label}
      </AppText>
    </Column>
  );
}
