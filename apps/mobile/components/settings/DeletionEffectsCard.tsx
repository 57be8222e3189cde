import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';

export function DeletionEffectsCard(): ReactElement {
  return (
    <RowCard>
      <ListRow
        title="Your records are deleted"
        subtitle="Every horse, ride, health event, provider, photo and export"
        leading={<IconTile icon="horse" tone="primary" />}
      />
      <ListRow
        title="Your phones are cleared"
        subtitle="Records and reminders leave this phone now, and any other when it next connects"
        leading={<IconTile icon="cellphone-remove" tone="violet" />}
      />
      <ListRow
        title="A subscription doesn’t stop"
        subtitle="If you pay for Pro, cancel it in the App Store or Google Play, or you’ll still be charged"
        leading={<IconTile icon="credit-card-outline" tone="warning" />}
      />
    </RowCard>
  );
}
