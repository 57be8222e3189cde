import { CONTROL_HEIGHT, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** The box and text that every kind of input shares. */
export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  onBackground: { backgroundColor: colors.surface },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  text: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  placeholder: { color: colors.onSurfaceMuted },
}));
