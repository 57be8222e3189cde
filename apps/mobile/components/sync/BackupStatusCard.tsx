import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { useAction } from '@/hooks/useAction';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { retryRefusedWrites } from '@/store/recordThunks';

export function BackupStatusCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { run, errorMessage } = useAction();
  const { title, subtitle, ...icon } = useBackupStatus();
  const isSyncing = useAppSelector((state) => state.sync.status.phase === 'syncing');
  const isDisconnected = useAppSelector(
    ({ device, sync }) => !device.isOnline || sync.lastOutcome === 'unreachable',
  );
  return (
    <>
      <RowCard>
        <ListRow title={title} subtitle={subtitle} leading={<IconTile {...icon} />} />
      </RowCard>
      {isDisconnected && (
        <Notice
          icon="cloud-off-outline"
          text="No connection. Your changes are saved on this phone, and sync by themselves when it returns."
        />
      )}
      {errorMessage && <Notice tone="error" text={errorMessage} />}
      <Button
        variant="tonal"
        icon="sync"
        label="Sync now"
        isBusy={isSyncing}
        onPress={() => run(() => dispatch(retryRefusedWrites()))}
      />
    </>
  );
}
