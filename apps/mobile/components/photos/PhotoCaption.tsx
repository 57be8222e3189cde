import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

const SCRIM_COLOR = COLORS.dark.background;
/** Over a pure white photo, white text keeps a contrast of 5.9:1. */
const SCRIM_OPACITY = 0.66;
const FADE_HEIGHT = 48;

/** Text on a photo. The scrim is anchored to the text, so it covers every line at any text size. */
export function PhotoCaption({
  gap,
  children,
}: {
  gap: ViewStyle['gap'];
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.caption, { gap }]}>
      <View style={styles.scrim}>
        <LinearGradient colors={[`${SCRIM_COLOR}00`, SCRIM_COLOR]} style={styles.fade} />
        <View style={styles.fill} />
      </View>
      {children}
    </View>
  );
}

// The scrim reaches past the picture's padding, and the picture clips it.
const OVERHANG = 2 * SPACING.xxl;

const styles = StyleSheet.create({
  caption: { alignSelf: 'stretch' },
  scrim: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    right: -OVERHANG,
    bottom: -OVERHANG,
    left: -OVERHANG,
    opacity: SCRIM_OPACITY,
    pointerEvents: 'none',
  },
  fade: { height: FADE_HEIGHT },
  fill: { flex: 1, backgroundColor: SCRIM_COLOR },
});
