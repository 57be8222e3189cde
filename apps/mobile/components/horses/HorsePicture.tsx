import type { Horse } from '@hoofnote/domain/records';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getCoatGradient } from '@/constants/coats';

export interface HorsePictureProps extends Pick<Horse, 'color' | 'photoUri'> {
  style?: StyleProp<ViewStyle>;
  /** Drawn on the coat gradient when there is no photo. */
  silhouette?: ReactNode;
  /** White text, drawn over the picture. */
  children?: ReactNode;
}

/** The horse's photo, or a gradient from its coat color. */
export function HorsePicture({ color, style, silhouette, children }: HorsePictureProps): ReactElement {
  return (
    <LinearGradient
      colors={getCoatGradient(color)}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      style={[{ overflow: 'hidden' }, style]}
    >
      {silhouette}
      {children}
    </LinearGradient>
  );
}
