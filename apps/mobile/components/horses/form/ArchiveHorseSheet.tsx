import { ARCHIVE_REASON_LABELS, type ArchiveReason } from '@hoofnote/domain/horseProfile';
import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { usePlan } from '@/hooks/usePlan';

interface ArchiveHorseSheetProps {
  horse: Horse;
  onArchive: (reason: ArchiveReason) => void;
  onClose: () => void;
}

export function ArchiveHorseSheet({ horse, onArchive, onClose }: ArchiveHorseSheetProps): ReactElement {
  const { isPro } = usePlan();

  function selectReason(reason: ArchiveReason): void {
    onClose();
    onArchive(reason);
  }

  return (
    <Sheet title={`Archive ${horse.name}`} onClose={onClose}>
      <AppText color="onSurfaceVariant">
        The history stays, while due dates and reminders stop. You can restore the horse at any time.
      </AppText>
      {!isPro && <Notice text="An archived horse still counts toward the free plan’s limit." />}
      <AppText variant="label" color="onSurfaceVariant">
        Choose the reason
      </AppText>
      {(Object.keys(ARCHIVE_REASON_LABELS) as ArchiveReason[]).map((reason) => (
        <Button
          key={reason}
          variant="tonal"
          label={ARCHIVE_REASON_LABELS[reason]}
          onPress={() => selectReason(reason)}
        />
      ))}
    </Sheet>
  );
}
