import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';

interface ValueRowProps {
  label: string;
  value: string;
}

/** One line of a table, which wraps when the text is large. */
export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <Row wrap accessible style={styles.row}>
      <AppText color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="row">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, label: { flexGrow: 1 } });
