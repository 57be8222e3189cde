import type { ReactElement } from 'react';

import { CostLineRow } from '@/components/costs/CostLineRow';
import { CostTotalCard } from '@/components/costs/CostTotalCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildBlockItem, buildSectionItems } from '@/components/ui/listItems';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { YearChips } from '@/components/ui/YearChips';
import { useCostsScreen } from '@/hooks/useCostsScreen';

export default function CostsScreen(): ReactElement {
  const { query, years, year, setYear, total, breakdowns } = useCostsScreen();
  const sections = breakdowns.flatMap(({ title, lines }) => {
    const maxAmount = Math.max(...lines.map((line) => line.amount));
    return buildSectionItems(title, { title }, lines, (line) => (
      <CostLineRow line={line} maxAmount={maxAmount} />
    ));
  });
  return (
    <ListScreen
      header={<ScreenHeader title="Costs" />}
      query={query}
      items={
        total > 0 ? [buildBlockItem('total', <CostTotalCard year={year} total={total} />), ...sections] : []
      }
      empty={
        <EmptyState
          icon="cash-multiple"
          title={`No costs in ${year}`}
          message="Add a cost when you log a health event, and it adds up here."
        />
      }
    >
      <YearChips years={years} value={year} onChange={setYear} />
    </ListScreen>
  );
}
