import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ToneIcon } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

export function IconTile({
  icon,
  tone,
  size = 40,
  isRound,
}: ToneIcon & { size?: number; isRound?: boolean }): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  const borderRadius = size * (isRound ? 0.5 : 0.33);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}
