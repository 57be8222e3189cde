import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { useLogActions } from '@/hooks/useLogActions';

export function NothingDueCard({ hasLaterItems }: { hasLaterItems: boolean }): ReactElement {
  const { logHealthEvent } = useLogActions();
  return (
    <RowCard>
      {hasLaterItems ? (
        <ListRow
          title="Nothing due soon"
          subtitle="The next 30 days are clear."
          leading={<IconTile icon="check-circle-outline" tone="success" />}
        />
      ) : (
        <ListRow
          title="When was the last farrier visit?"
          subtitle="Log it to see when the next is due."
          leading={<IconTile icon="horseshoe" tone="warning" />}
          onPress={logHealthEvent}
        />
      )}
    </RowCard>
  );
}
