import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SPACING, type Theme } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

interface HeaderPanelProps {
  children: ReactNode;
  gradient?: keyof Theme['gradients'];
  style?: StyleProp<ViewStyle>;
}

/** The dark panel at the top of a screen. */
export function HeaderPanel({ children, gradient = 'header', style }: HeaderPanelProps): ReactElement {
  const styles = useStyles();
  const colors = useTheme().gradients[gradient];
  return (
    <View style={[styles.panel, { backgroundColor: colors[1] }, style]}>
      {/* On iOS, a view with a shadow clips only its children, so the gradient is a child. */}
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.glow, styles.topGlow]} />
      <View style={[styles.glow, styles.bottomGlow]} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  panel: {
    borderRadius: RADII.header,
    padding: SPACING.xl,
    gap: SPACING.lg,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  glow: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.headerGlow },
  topGlow: { width: 190, height: 190, top: -92, right: -68 },
  bottomGlow: { width: 130, height: 130, bottom: -80, left: -44 },
}));
