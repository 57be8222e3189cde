import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface DownloadProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
  trackColor: ColorName;
}

/** Decorative: the text beside it states the percentage. */
export function DownloadProgressBar({ progress, color, trackColor }: DownloadProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = { height: 4, borderRadius: RADII.pill };
  return (
    <View aria-hidden style={[barStyle, { alignSelf: 'stretch', backgroundColor: colors[trackColor] }]}>
      <View style={[barStyle, { width: `${progress * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
