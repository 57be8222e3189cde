import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';

import { HorsePicture } from './HorsePicture';

export function HorseAvatar({
  color,
  photoUri,
  size = 40,
}: Pick<Horse, 'color' | 'photoUri'> & { size?: number }): ReactElement {
  return (
    <HorsePicture
      color={color}
      photoUri={photoUri}
      silhouette={<Icon name="horse-variant" color="onHeader" size={size * 0.55} />}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    />
  );
}
