import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';

interface StatsCardProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  children?: ReactNode;
}

export function StatsCard({ title, subtitle, badge, children }: StatsCardProps): ReactElement {
  return (
    <Card>
      <Column gap="xs">
        <Row wrap style={styles.titleRow}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          {badge}
        </Row>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ titleRow: { justifyContent: 'space-between' } });
