import { getYear } from '@hoofnote/domain/ridePeriods';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TabHeader } from '@/components/ui/TabHeader';
import { ROUTES } from '@/constants/routes';
import { useExportButton } from '@/hooks/useExportButton';
import type { HealthFilter } from '@/hooks/useHealthScreen';
import { useLogActions } from '@/hooks/useLogActions';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';
import { useGetYearCostQuery } from '@/store/queries/healthQueries';

export function HealthHeader({ filter }: { filter: HealthFilter }): ReactElement {
  const money = useMoney();
  const exportButton = useExportButton(filter);
  const { logHealthEvent } = useLogActions(filter.horseId);
  const { data: yearCost } = useGetYearCostQuery(getYear(useToday()));
  return (
    <TabHeader
      title="Health"
      subtitle={yearCost === undefined ? '' : `${money.format(yearCost)} this year`}
      actions={
        <Button
          variant="accent"
          shape="circle"
          icon="plus"
          label="Log health event"
          onPress={logHealthEvent}
        />
      }
    >
      <ButtonRow
        buttons={[
          {
            variant: 'header',
            icon: 'cash-multiple',
            label: 'Costs',
            onPress: () => router.navigate(ROUTES.costs),
          },
          { variant: 'header', icon: 'export-variant', label: 'Export CSV', ...exportButton },
        ]}
      />
    </TabHeader>
  );
}
