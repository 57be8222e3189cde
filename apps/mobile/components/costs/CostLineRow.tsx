import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import type { CostLine } from '@/hooks/useCostsScreen';
import { useMoney } from '@/hooks/useMoney';

/** An amount, with a bar that compares it to the largest of its section. */
export function CostLineRow({
  line: { label, amount, tone = 'primary' },
  maxAmount,
}: {
  line: CostLine;
  maxAmount: number;
}): ReactElement {
  const money = useMoney();
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row wrap style={styles.labels}>
        <AppText variant="row">{label}</AppText>
        <AppText variant="button">{money.format(amount)}</AppText>
      </Row>
      <ProgressBar fraction={amount / maxAmount} color={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  labels: { justifyContent: 'space-between', rowGap: 0 },
});
