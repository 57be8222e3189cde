import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, and `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  /** Cuts a longer label short. */
  lineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  accessibilityLabel,
  trailingIcon,
  lineCount,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      accessibilityLabel={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {role === 'checkbox' && isSelected && <Icon name="check" size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={lineCount} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: 256,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontSize: 14 },
}));
