import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { useMoney } from '@/hooks/useMoney';

export function CostTotalCard({ year, total }: { year: number; total: number }): ReactElement {
  const money = useMoney();
  return (
    <Card>
      <Row>
        <Column fill accessible>
          <AppText variant="title" color="primary">
            {money.format(total)}
          </AppText>
          <AppText variant="caption" color="onSurfaceMuted">{`Spent on care in ${year}`}</AppText>
        </Column>
        <IconTile icon="cash-multiple" tone="success" size={52} />
      </Row>
    </Card>
  );
}
