import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { RowCard } from './RowCard';
import { Column, Row } from './Stack';

/** Most reads finish sooner, and then nothing flashes. */
const APPEAR_DELAY_MS = 250;

export function Skeleton(): ReactElement | null {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEAR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowCard>
        {[0, 1, 2, 3].map((index) => (
          <Row key={index} gap="md" style={styles.row}>
            <View style={styles.tile} />
            <Column fill gap="sm">
              <View style={[styles.line, { width: '60%' }]} />
              <View style={[styles.line, { width: '35%' }]} />
            </Column>
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: 13, backgroundColor: colors.outline },
  line: { height: 11, borderRadius: 6, backgroundColor: colors.outline },
}));
