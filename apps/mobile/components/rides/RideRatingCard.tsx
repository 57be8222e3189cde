import { RANGES } from '@hoofnote/domain/limits';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/fields/Field';
import { Row } from '@/components/ui/Stack';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useField } from '@/hooks/useField';
import type { RideControl } from '@/hooks/useRideForm';
import { useTheme } from '@/hooks/useTheme';

const { min, max } = RANGES.rating;

export function RideRatingCard({ control }: { control: RideControl }): ReactElement {
  const { colors } = useTheme();
  const { value: rating, onChange, error } = useField(control, 'rating');
  return (
    <Card>
      <Field label="How did it go?" isLabelHidden error={error}>
        <Row style={[styles.labels, styles.heading]}>
          <AppText variant="label" color="onSurfaceVariant">
            How did it go?
          </AppText>
          {rating === null ? (
            <AppText variant="label" color="primary">
              Slide to rate
            </AppText>
          ) : (
            <AppText variant="compactTitle" color="primary">
              {rating}
              <AppText variant="label" color="onSurfaceMuted">{` / ${max}`}</AppText>
            </AppText>
          )}
        </Row>
        <Slider
          aria-label="Rating"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={rating ?? min}
          aria-valuetext={rating === null ? 'Not rated' : `${rating} of ${max}`}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          value={rating ?? min}
          onValueChange={onChange}
          // An unset slider rests at the minimum, where a touch changes no value.
          onSlidingComplete={onChange}
          minimumTrackTintColor={rating === null ? colors.controlTrack : colors.primary}
          maximumTrackTintColor={colors.controlTrack}
          thumbTintColor={rating === null ? colors.controlTrack : colors.primary}
          style={styles.slider}
        />
        <Row style={styles.labels}>
          <AppText variant="caption" color="onSurfaceMuted">{`${min} Tough`}</AppText>
          <AppText variant="caption" color="onSurfaceMuted">{`Best yet ${max}`}</AppText>
        </Row>
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  heading: { minHeight: 26 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -6 },
});
