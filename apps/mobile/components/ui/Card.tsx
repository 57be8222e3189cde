import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  /** Drops the padding, for content that reaches the card's edges. */
  isFlush?: boolean;
  /** Amber, because red is reserved for overdue care and emergencies. */
  isWarning?: boolean;
}

export function Card({ isFlush, isWarning, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isFlush ? styles.flush : styles.padded, isWarning && styles.warning, style]}
      {...props}
    />
  );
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
  warning: { backgroundColor: colors.warningContainer, borderColor: colors.accent },
}));
