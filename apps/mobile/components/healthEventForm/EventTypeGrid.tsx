import { EVENT_TYPE_LABELS, EVENT_TYPES } from '@hoofnote/domain/labels';
import type { EventType } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { EVENT_ICONS } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { createStyles } from '@/hooks/useTheme';

export function EventTypeGrid({
  value,
  onChange,
}: {
  value: EventType;
  onChange: (type: EventType) => void;
}): ReactElement {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label="Type" style={styles.grid}>
      {EVENT_TYPES.map((type) => {
        const color = type === value ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            accessibilityLabel={EVENT_TYPE_LABELS[type]}
            onPress={() => onChange(type)}
            style={[styles.tile, isNarrowLayout && styles.wideTile, type === value && styles.selected]}
          >
            <Icon name={EVENT_ICONS[type].icon} size={23} color={color} />
            <AppText variant={isNarrowLayout ? 'badge' : 'tab'} color={color}>
              {EVENT_TYPE_LABELS[type]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    width: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.inputBackground,
  },
  wideTile: { width: 'auto', minWidth: '30%', paddingHorizontal: SPACING.xs },
  selected: { backgroundColor: colors.primary },
}));
