import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: 1, backgroundColor: colors.outline, marginHorizontal: isInset ? SPACING.lg : 0 }}
    />
  );
}
