import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** `isFlush` drops the padding, for content that reaches the card's edges. */
export function Card({ isFlush, style, ...props }: ViewProps & { isFlush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.surfaceOutline,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: shadows.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: 'hidden' },
}));
