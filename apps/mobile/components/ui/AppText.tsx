import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type Variant = keyof typeof TYPOGRAPHY;

/** Titles are large already, so they grow less with the system text size. */
const MAX_SCALES: Partial<Record<Variant, number>> = {
  display: 1.2,
  title: 1.3,
  compactTitle: 1.5,
  tab: 1.1,
};

interface AppTextProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
