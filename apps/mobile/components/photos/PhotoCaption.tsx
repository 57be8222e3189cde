import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

const SCRIM_COLOR = COLORS.dark.background;
/** Over a pure white photo, white text keeps a contrast of 5.9:1. */
const SCRIM_OPACITY = 0.66;
const FADE_HEIGHT = 56;
/** The part of the photo above the text. */
const CLEARANCE = 120;

interface PhotoCaptionProps {
  /** The text keeps the picture's gap, and the scrim reaches across its padding. */
  pictureStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Text on a photo. The scrim is anchored to the text, so it covers every line at any text size. */
export function PhotoCaption({ pictureStyle, children }: PhotoCaptionProps): ReactElement {
  const { gap, padding = 0, paddingBottom = padding } = StyleSheet.flatten([pictureStyle]);
  return (
    <View style={[styles.caption, { gap }]}>
      <View style={[styles.scrim, { bottom: -Number(paddingBottom) }]}>
        <LinearGradient colors={[`${SCRIM_COLOR}00`, SCRIM_COLOR]} style={styles.fade} />
        <View style={styles.fill} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'stretch', marginTop: CLEARANCE },
  scrim: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    right: -SPACING.xxl,
    left: -SPACING.xxl,
    opacity: SCRIM_OPACITY,
    pointerEvents: 'none',
  },
  fade: { height: FADE_HEIGHT },
  fill: { flex: 1, backgroundColor: SCRIM_COLOR },
});
