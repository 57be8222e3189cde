import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The bare switch. `label` is spoken only. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ false: colors.controlTrack, true: colors.primary }}
      ios_backgroundColor={colors.controlTrack}
      thumbColor={colors.onHeader}
    />
  );
}

export function SwitchField({ label, hint, value, onChange }: ToggleProps & { hint?: string }): ReactElement {
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column fill>
        <AppText variant="row">{label}</AppText>
        {hint && (
          <AppText variant="caption" color="onSurfaceMuted">
            {hint}
          </AppText>
        )}
      </Column>
      <Toggle label={label} value={value} onChange={onChange} />
    </Row>
  );
}
