import { FREE_LIMITS } from '@hoofnote/domain/plans';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';

export function FreePlanCard(): ReactElement {
  return (
    <RowCard>
      <ListRow
        title="Free to start"
        subtitle={`${FREE_LIMITS.horse} horses, ${FREE_LIMITS.ride} rides and ${FREE_LIMITS.healthEvent} health events`}
        leading={<IconTile icon="horseshoe" tone="warning" />}
      />
      <ListRow
        title="Know what’s due"
        subtitle="Reminders for the farrier, vaccines and teeth"
        leading={<IconTile icon="bell-outline" tone="violet" />}
      />
      <ListRow
        title="Works without signal"
        subtitle="Your account backs it up when you’re online"
        leading={<IconTile icon="cloud-check-outline" tone="success" />}
      />
    </RowCard>
  );
}
