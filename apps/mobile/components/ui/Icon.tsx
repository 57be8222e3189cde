import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'onSurfaceVariant' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
