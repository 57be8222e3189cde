import { LinearGradient } from 'expo-linear-gradient';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

export const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Dashboard', icon: 'view-dashboard-outline' },
  { name: 'horses', title: 'Horses', icon: 'horse-variant' },
  { name: 'rides', title: 'Rides', icon: 'horse-human' },
  { name: 'health', title: 'Health', icon: 'heart-pulse' },
  { name: 'more', title: 'More', icon: 'dots-horizontal' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(index: number, name: string): void {
    // The event lets the current tab scroll to its top.
    navigation.emit({ type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <LinearGradient colors={[`${background}00`, background]} locations={[0, 0.7]} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, title, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'primary' : 'onSurfaceMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={title}
              onPress={() => selectTab(index, name)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon name={icon} size={23} color={color} />
              <AppText variant="tab" color={color} numberOfLines={1}>
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, top: -SPACING.md, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: RADII.header,
    borderWidth: 1,
    borderColor: colors.surfaceOutline,
    backgroundColor: colors.surfaceOpaque,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 50,
    minHeight: 54,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.card,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
