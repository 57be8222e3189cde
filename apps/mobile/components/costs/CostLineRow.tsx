import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import type { CostLine } from '@/hooks/useCostsScreen';
import { useMoney } from '@/hooks/useMoney';
import { createStyles, useTheme } from '@/hooks/useTheme';

/** An amount, with a bar that compares it to the largest of its section. */
export function CostLineRow({
  line: { label, amount, tone = 'primary' },
  maxAmount,
}: {
  line: CostLine;
  maxAmount: number;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const money = useMoney();
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row wrap style={styles.labels}>
        <AppText variant="row">{label}</AppText>
        <AppText variant="button">{money.format(amount)}</AppText>
      </Row>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${(100 * amount) / maxAmount}%`, backgroundColor: colors[tone] }]}
        />
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { justifyContent: 'space-between', rowGap: 0 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.inputBackground },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.pill },
}));
