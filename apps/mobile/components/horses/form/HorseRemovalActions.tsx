import type { ArchiveReason } from '@hoofnote/domain/horseProfile';
import type { Horse } from '@hoofnote/domain/records';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { ArchiveHorseSheet } from './ArchiveHorseSheet';
import { DeleteHorseSheet } from './DeleteHorseSheet';

interface HorseRemovalActionsProps {
  horse: Horse;
  onArchive: (reason: ArchiveReason) => void;
  onDelete: () => void;
}

export function HorseRemovalActions({ horse, onArchive, onDelete }: HorseRemovalActionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'archive' | 'delete' | null>(null);
  const openArchiveSheet = horse.archiveReason === null ? () => setOpenSheet('archive') : undefined;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <>
      {openArchiveSheet && (
        <Button variant="tonal" icon="archive-outline" label="Archive horse" onPress={openArchiveSheet} />
      )}
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Delete horse"
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'archive' && (
        <ArchiveHorseSheet horse={horse} onArchive={onArchive} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteHorseSheet
          horse={horse}
          onArchive={openArchiveSheet}
          onDelete={onDelete}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
