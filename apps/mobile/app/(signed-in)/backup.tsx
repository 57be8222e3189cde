import type { ReactElement } from 'react';

import { BackupStatusCard } from '@/components/sync/BackupStatusCard';
import { RefusedWriteCard } from '@/components/sync/RefusedWriteCard';
import { buildBlockItem } from '@/components/ui/listItems';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListRefusedWritesQuery } from '@/store/queries/syncQueries';

export default function BackupScreen(): ReactElement {
  const query = useListRefusedWritesQuery();
  const items = (query.data ?? []).map((write) =>
    buildBlockItem(write.targetId, <RefusedWriteCard write={write} />),
  );
  return (
    <ListScreen header={<ScreenHeader title="Backup" />} query={query} items={items}>
      <BackupStatusCard />
    </ListScreen>
  );
}
