import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ options, value, onChange }: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <AppText variant="row" color={option.value === value ? 'primary' : 'onSurfaceVariant'}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.button + 2 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
