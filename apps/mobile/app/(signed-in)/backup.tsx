import type { ReactElement } from 'react';

import { BackupFactsCard } from '@/components/sync/BackupFactsCard';
import { BackupStatusCard } from '@/components/sync/BackupStatusCard';
import { RefusedWriteCard } from '@/components/sync/RefusedWriteCard';
import { Button } from '@/components/ui/Button';
import { buildBlockItem } from '@/components/ui/listItems';
import { ListScreen } from '@/components/ui/ListScreen';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBackupScreen } from '@/hooks/useBackupScreen';

export default function BackupScreen(): ReactElement {
  const { query, refusedWrites, connectionNotice, isSyncing, syncNow } = useBackupScreen();
  return (
    <ListScreen
      header={<ScreenHeader title="Backup" />}
      footer={
        <Button
          variant={refusedWrites.length > 0 ? 'tonal' : 'primary'}
          icon="sync"
          label="Sync now"
          isBusy={isSyncing}
          onPress={syncNow}
        />
      }
      query={query}
      items={refusedWrites.map((write) => buildBlockItem(write.targetId, <RefusedWriteCard write={write} />))}
      empty={<BackupFactsCard />}
    >
      <BackupStatusCard />
      {connectionNotice && <Notice icon="cloud-off-outline" text={connectionNotice} />}
    </ListScreen>
  );
}
