import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/Backdrop';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface StandaloneScreenProps {
  header?: ReactNode;
  children: (contentStyle: StyleProp<ViewStyle>) => ReactNode;
}

/** Takes the place of `Screen` outside the navigator, which that component's toasts need. */
export function StandaloneScreen({ header, children }: StandaloneScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, paddingTop: top + SPACING.sm, backgroundColor: colors.background }}>
      <Backdrop />
      <Column gap="md" style={{ paddingHorizontal: SPACING.lg }}>
        {header}
      </Column>
      {children({ flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: bottom + SPACING.lg })}
    </View>
  );
}
