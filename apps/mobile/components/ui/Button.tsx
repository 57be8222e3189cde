import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary', border: 'primaryOutline' },
  surface: { background: 'surface', content: 'onSurface', border: 'outline' },
  danger: { background: 'errorContainer', content: 'error', border: 'errorOutline' },
  text: { content: 'primary' },
  accent: { background: 'accent', content: 'onAccent' },
  header: { background: 'headerControl', content: 'onHeader', border: 'headerOutline' },
  emergency: { background: 'onHeader', content: 'emergency' },
} as const;

type VariantColors = { background?: ColorName; content: ColorName; border?: ColorName };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `circle` shows only the icon, and `pill` is the small form. */
  shape?: 'block' | 'pill' | 'circle';
  icon?: IconName;
  /** Replaces the icon with a lock, for a Pro feature on the free plan. */
  isLocked?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', shape = 'block', isLocked, isBusy, isDisabled, style } = props;
  const { colors } = useTheme();
  const { background, content, border }: VariantColors = VARIANTS[variant];
  const icon = isLocked ? 'lock' : props.icon;
  return (
    <Touchable
      accessibilityLabel={isLocked ? `${label}, Pro` : label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.base,
        styles[shape],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={content} size={shape === 'circle' ? 22 : 19} />}
      {shape !== 'circle' && (
        <AppText variant={shape === 'pill' ? 'label' : 'button'} color={content} isCentered>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, maxWidth: '100%' },
  block: {
    minHeight: 52,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pill: { borderRadius: RADII.pill, paddingHorizontal: 14, paddingVertical: SPACING.xs },
  circle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADII.pill },
});
