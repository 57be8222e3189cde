import type { Horse } from '@hoofnote/domain/records';
import { formatCount, joinNames } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import type { HorseTotals } from '@/lib/database/horses';
import { useGetHorseTotalsQuery } from '@/store/queries/horseQueries';

interface DeleteHorseSheetProps {
  horse: Horse;
  /** Absent for a horse that is already archived. */
  onArchive?: () => void;
  onDelete: () => void;
  onClose: () => void;
}

function describeCascade({ rideCount, healthEventCount }: HorseTotals): string {
  const counts = [
    rideCount > 0 ? formatCount(rideCount, 'ride') : '',
    healthEventCount > 0 ? formatCount(healthEventCount, 'health event') : '',
  ].filter(Boolean);
  return counts.length > 0
    ? `This also deletes ${joinNames(counts)}, on every phone. It can’t be undone.`
    : 'This horse has no rides or health events. Deleting can’t be undone.';
}

export function DeleteHorseSheet({
  horse,
  onArchive,
  onDelete,
  onClose,
}: DeleteHorseSheetProps): ReactElement {
  const totalsQuery = useGetHorseTotalsQuery(horse.id);

  function confirmDelete(): void {
    onClose();
    onDelete();
  }

  return (
    <Sheet title={`Delete ${horse.name}?`} onClose={onClose}>
      <QueryContent query={totalsQuery}>
        <AppText color="onSurfaceVariant">{totalsQuery.data && describeCascade(totalsQuery.data)}</AppText>
        {onArchive && (
          <>
            <AppText color="onSurfaceVariant">To keep the history, archive the horse instead.</AppText>
            <Button icon="archive-outline" label="Archive instead" onPress={onArchive} />
          </>
        )}
        <Button variant="danger" label="Delete permanently" onPress={confirmDelete} />
        <Button variant="tonal" label="Cancel" onPress={onClose} />
      </QueryContent>
    </Sheet>
  );
}
