import { ARCHIVE_REASON_LABELS } from '@hoofnote/domain/horseProfile';
import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useLogActions } from '@/hooks/useLogActions';
import { useQuickSave } from '@/hooks/useQuickSave';
import type { RecordChange } from '@/lib/database/changes';

export function HorseFooter({ horse: { id, name, archiveReason } }: { horse: Horse }): ReactElement {
  const { logRide, logHealthEvent } = useLogActions(id);
  const saveQuickly = useQuickSave();

  function buildChanges(reason: Horse['archiveReason']): RecordChange[] {
    return [{ action: 'update', type: 'horse', id, fields: { archiveReason: reason } }];
  }

  function restoreHorse(): void {
    saveQuickly(buildChanges(null), {
      message: `${name} restored`,
      undoChanges: buildChanges(archiveReason),
    });
  }

  if (archiveReason) {
    return (
      <>
        <Notice icon="archive-outline" text={`Archived · ${ARCHIVE_REASON_LABELS[archiveReason]}`} />
        <Button icon="archive-arrow-up-outline" label="Restore horse" onPress={restoreHorse} />
      </>
    );
  }
  return (
    <ButtonRow
      buttons={[
        { icon: 'horse-human', label: 'Log ride', onPress: logRide },
        { variant: 'tonal', icon: 'heart-plus-outline', label: 'Log health event', onPress: logHealthEvent },
      ]}
    />
  );
}
