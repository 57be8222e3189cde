import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';

export interface FieldProps {
  label: string;
  /** The label is still spoken. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column style={{ gap: 6 }}>
      {!isLabelHidden && (
        <AppText variant="label" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      {children}
      {error && (
        <Row accessible role="alert" gap="xs">
          <Icon name="alert-circle" size={15} color="error" />
          <AppText variant="caption" color="error">
            {error}
          </AppText>
        </Row>
      )}
      {!error && hint && (
        <AppText variant="caption" color="onSurfaceMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
