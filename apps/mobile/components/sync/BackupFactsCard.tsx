import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';

export function BackupFactsCard(): ReactElement {
  return (
    <RowCard>
      <ListRow
        title="Works without signal"
        subtitle="Everything saves on this phone first, and backs up when you’re connected."
        leading={<IconTile icon="barn" tone="teal" />}
      />
      <ListRow
        title="The same on every phone"
        subtitle="Sign in on another phone to get your records. If two phones edit the same one, the later edit is kept."
        leading={<IconTile icon="cellphone-link" tone="violet" />}
      />
    </RowCard>
  );
}
