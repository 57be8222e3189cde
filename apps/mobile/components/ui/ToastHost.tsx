import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createStyles } from '@/hooks/useTheme';
import { undoPressed } from '@/store/toastSlice';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Shows the current toast on the focused screen, `bottom` points above its lower edge. */
export function ToastHost({ bottom }: { bottom: number }): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector((state) => (isFocused ? state.toast.current : null));

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const canUndo = toast.pendingDelete !== undefined || toast.undoChanges !== undefined;
  return (
    <View
      role="status"
      style={[styles.toast, { bottom: bottom + SPACING.sm, pointerEvents: canUndo ? 'auto' : 'none' }]}
    >
      <AppText variant="label" color="onHeader" style={styles.message}>
        {toast.message}
      </AppText>
      {canUndo && (
        <Touchable accessibilityLabel="Undo" onPress={() => dispatch(undoPressed())} style={styles.undo}>
          <AppText variant="button" color="accent">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, padding: SPACING.lg },
  undo: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
