import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TabHeader } from '@/components/ui/TabHeader';
import { ROUTES } from '@/constants/routes';
import { usePlan } from '@/hooks/usePlan';

export function RidesHeader({
  summary,
  onLogRide,
}: {
  summary: string;
  onLogRide: () => void;
}): ReactElement {
  const { isPro, openProFeature } = usePlan();
  const proButton = { variant: 'header', isLocked: !isPro } as const;
  return (
    <TabHeader
      title="Rides"
      subtitle={summary}
      actions={<Button variant="accent" shape="circle" icon="plus" label="Log ride" onPress={onLogRide} />}
    >
      <ButtonRow
        buttons={[
          {
            ...proButton,
            icon: 'chart-line',
            label: 'Stats',
            onPress: () => openProFeature('stats', ROUTES.stats),
          },
          {
            ...proButton,
            icon: 'star-four-points-outline',
            label: 'Year in the Saddle',
            onPress: () => openProFeature('recap', ROUTES.recap),
          },
        ]}
      />
    </TabHeader>
  );
}
