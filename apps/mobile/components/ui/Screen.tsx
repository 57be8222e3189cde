import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Backdrop } from './Backdrop';
import { ToastHost } from './ToastHost';

export interface ScreenFrameProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Lets the content run under the status bar. */
  isEdgeToEdge?: boolean;
  /** Leaves out the toasts, which need the navigator to know the focused screen. */
  isOutsideNavigator?: boolean;
}

interface ScreenProps extends ScreenFrameProps {
  /** Renders the scrolling content, given its container style and the footer's height. */
  children: (contentStyle: StyleProp<ViewStyle>, footerHeight: number) => ReactNode;
}

/** Owns the backdrop, the safe areas and the footer. Screens use `ScrollScreen`, `ListScreen` or `FormScreen`. */
export function Screen({
  header,
  footer,
  isEdgeToEdge,
  isOutsideNavigator,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer ? 0 : (tabBarHeight ?? insets.bottom);
  const paddingTop = header ? SPACING.md : SPACING.sm;

  return (
    <View style={[styles.screen, { paddingTop: isEdgeToEdge ? 0 : insets.top }]}>
      <Backdrop />
      {header && <View style={styles.header}>{header}</View>}
      {children(
        [
          styles.content,
          { paddingTop: isEdgeToEdge ? 0 : paddingTop, paddingBottom: bottomInset + SPACING.lg },
        ],
        footerHeight,
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {!isOutsideNavigator && <ToastHost bottom={footer ? footerHeight : bottomInset} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md, zIndex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
