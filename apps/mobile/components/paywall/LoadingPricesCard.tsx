import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/hooks/useTheme';

export function LoadingPricesCard(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading prices" style={styles.card}>
      <ActivityIndicator color={useTheme().colors.primary} aria-hidden />
      <AppText variant="caption" color="onSurfaceMuted">
        Loading prices…
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 118, alignItems: 'center', justifyContent: 'center' },
});
