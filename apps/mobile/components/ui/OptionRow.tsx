import type { ReactElement } from 'react';

import { CONTROL_HEIGHT, RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './option';
import { Row } from './Stack';

/** How one choice looks, in a sheet or a dropdown. */
export function OptionRow({
  option,
  isSelected,
}: {
  option: Option<unknown>;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={[styles.row, isSelected && styles.selected]}>
      {option.leading}
      <AppText variant="row" color={isSelected ? 'primary' : 'onSurface'} style={styles.label}>
        {option.label}
      </AppText>
      {isSelected && <Icon name="check" color="primary" />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
