import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

const HEIGHT = 6;

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'outline',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const barStyle = { height: HEIGHT, borderRadius: RADII.pill };
  return (
    <View aria-hidden style={[barStyle, { alignSelf: 'stretch', backgroundColor: colors[trackColor] }]}>
      {fraction > 0 && (
        <View
          style={[
            barStyle,
            { width: `${100 * fraction}%`, minWidth: HEIGHT, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
}
