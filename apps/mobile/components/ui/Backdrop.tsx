import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const GLOWS = [
  { color: 'glowBlue', cx: '5%', cy: '16%' },
  { color: 'glowTeal', cx: '100%', cy: '50%' },
  { color: 'glowWarm', cx: '15%', cy: '88%' },
] as const;

/** The soft tints behind every screen. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { colors } = useTheme();
  const idPrefix = useId();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        {GLOWS.map(({ color, cx, cy }) => (
          <RadialGradient key={color} id={idPrefix + color} cx={cx} cy={cy} r="50%">
            <Stop offset={0} stopColor={colors[color]} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ color }) => (
        <Rect key={color} width="100%" height="100%" fill={`url(#${idPrefix}${color})`} />
      ))}
    </Svg>
  );
});
