import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HorsePicture } from '@/components/horses/HorsePicture';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { useHorsePhotoField } from '@/hooks/useHorsePhotoField';
import { useTheme } from '@/hooks/useTheme';

interface HorsePhotoFieldProps {
  /** The horse's `photoUri`. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The coat color, whose gradient stands in for a photo. */
  color: string | null;
}

export function HorsePhotoField({ value, onChange, color }: HorsePhotoFieldProps): ReactElement {
  const { colors } = useTheme();
  const field = useHorsePhotoField(value, onChange);
  const { pickPhoto, refusal } = field;
  return (
    <Column gap="md">
      <View>
        <View accessible role="img" aria-label={value ? 'Your horse’s photo' : 'No photo yet'}>
          <HorsePicture
            color={color}
            photoUri={value}
            style={[
              styles.picture,
              { height: value ? 200 : 112, borderWidth: 1, borderColor: colors.outline },
            ]}
            silhouette={<Icon name="horse" size={72} color="onHeader" />}
          />
        </View>
        {field.isBusy && (
          <ActivityIndicator
            aria-label="Adding the photo"
            color={colors.onHeader}
            style={[StyleSheet.absoluteFill, styles.picture, { backgroundColor: colors.scrim }]}
          />
        )}
        {value && (
          <Button
            variant="tonal"
            shape="circle"
            icon="trash-can-outline"
            label="Remove photo"
            onPress={() => onChange(null)}
            style={styles.remove}
          />
        )}
      </View>
      <ButtonRow
        buttons={[
          {
            variant: 'tonal',
            icon: 'camera-outline',
            label: 'Take photo',
            onPress: () => pickPhoto('camera'),
          },
          {
            variant: 'tonal',
            icon: 'image-outline',
            label: 'Choose photo',
            onPress: () => pickPhoto('library'),
          },
        ]}
      />
      {field.isAwaitingDownload && (
        <Notice
          icon="cloud-download-outline"
          text="The photo appears here once both phones have been online."
        />
      )}
      {field.errorMessage && <Notice tone="error" text={field.errorMessage} />}
      {field.isCameraDenied && (
        <>
          <Notice
            tone="warning"
            icon="camera-off-outline"
            text="Hoofnote isn’t allowed to use the camera. Allow it in your phone’s settings, or choose a photo instead."
          />
          <Button variant="surface" icon="cog-outline" label="Open settings" onPress={field.openSettings} />
        </>
      )}
      {refusal && (
        <>
          <Notice tone="warning" icon="cloud-alert-outline" text={refusal.message} />
          <Button variant="surface" icon="sync" label="Try the backup again" onPress={refusal.retry} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADII.input, alignItems: 'center', justifyContent: 'center' },
  remove: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
