import type { ReactElement } from 'react';

import { ExportButton } from '@/components/export/ExportButton';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/TabHeader';
import type { HealthFilter } from '@/hooks/useHealthScreen';
import { useLogActions } from '@/hooks/useLogActions';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import { useGetYearCostQuery } from '@/store/queries/healthQueries';

export function HealthHeader({ filter }: { filter: HealthFilter }): ReactElement {
  const money = useMoney();
  const { logHealthEvent } = useLogActions(filter.horseId);
  const { data: yearCost } = useGetYearCostQuery(parseInt(useToday()));
  return (
    <TabHeader
      title="Health"
      subtitle={yearCost === undefined ? '' : `${money.format(yearCost)} this year`}
      actions={
        <>
          <ExportButton filter={filter} />
          <Button
            variant="accent"
            shape="circle"
            icon="plus"
            label="Log health event"
            onPress={logHealthEvent}
          />
        </>
      }
    />
  );
}
