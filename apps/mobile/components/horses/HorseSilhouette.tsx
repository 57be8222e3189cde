import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';

/** A faint horse, `bottom` points above the lower edge of a wide picture. */
export function HorseSilhouette({ bottom }: { bottom: number }): ReactElement {
  return (
    <View style={{ position: 'absolute', right: SPACING.lg, bottom, opacity: 0.2 }}>
      <Icon name="horse" size={120} color="onHeader" />
    </View>
  );
}
