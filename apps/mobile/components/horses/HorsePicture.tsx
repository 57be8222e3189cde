import type { Horse } from '@hoofnote/domain/records';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PhotoCaption } from '@/components/photos/PhotoCaption';
import { getCoatGradient } from '@/constants/coats';
import { usePhotoFile } from '@/hooks/usePhotoFile';

interface HorsePictureProps extends Pick<Horse, 'color' | 'photoUri'> {
  style?: StyleProp<ViewStyle>;
  /** Drawn on the coat gradient when there is no photo. */
  silhouette?: ReactNode;
  /** White text, drawn over the picture. */
  children?: ReactNode;
}

/** The horse's photo, or a gradient from its coat color. */
export function HorsePicture({
  color,
  photoUri,
  style,
  silhouette,
  children,
}: HorsePictureProps): ReactElement {
  const photoFile = usePhotoFile(photoUri);
  // While the file is looked up it counts as present, so that the layout does not jump.
  const hasPhoto = photoFile !== null;
  return (
    <LinearGradient
      colors={getCoatGradient(color)}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      style={[{ overflow: 'hidden' }, style]}
    >
      {!hasPhoto && silhouette}
      {photoFile && (
        <Image
          source={photoFile}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          testID="horse-photo"
        />
      )}
      {hasPhoto && children ? <PhotoCaption pictureStyle={style}>{children}</PhotoCaption> : children}
    </LinearGradient>
  );
}
