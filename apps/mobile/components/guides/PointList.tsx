import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import type { ToneIcon } from '@/constants/icons';
import { TYPOGRAPHY } from '@/constants/theme';

interface PointListProps extends ToneIcon {
  title?: string;
  points: string[];
}

export function PointList({ title, points, icon, tone }: PointListProps): ReactElement {
  const lineHeight = TYPOGRAPHY.body.lineHeight * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Column gap="sm">
      {title && (
        <AppText variant="overline" color={tone}>
          {title}
        </AppText>
      )}
      {points.map((point) => (
        <Row key={point} style={styles.point}>
          <View style={[styles.marker, { height: lineHeight }]}>
            <Icon name={icon} color={tone} size={17} />
          </View>
          <AppText>{point}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  marker: { justifyContent: 'center' },
});
