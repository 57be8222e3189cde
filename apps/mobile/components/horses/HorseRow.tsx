import { getDueStatus } from '@hoofnote/domain/dueStatus';
import { ARCHIVE_REASON_LABELS } from '@hoofnote/domain/horseProfile';
import { getDueTitle } from '@hoofnote/domain/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DueBadge } from '@/components/due/DueBadge';
import { BackupBadge } from '@/components/sync/BackupBadge';
import { ListRow } from '@/components/ui/ListRow';
import { ROUTES } from '@/constants/routes';
import type { HorseItem } from '@/hooks/useHorsesScreen';
import { useToday } from '@/hooks/useToday';

import { HorseAvatar } from './HorseAvatar';

function describeStatus({ archiveReason, nextDueItem }: HorseItem): string {
  if (archiveReason) return ARCHIVE_REASON_LABELS[archiveReason];
  return nextDueItem ? getDueTitle(nextDueItem) : 'Nothing scheduled';
}

/** The compact form of `HorseCard`, for a large barn and for archived horses. */
export function HorseRow({ horse }: { horse: HorseItem }): ReactElement {
  const today = useToday();
  const dueDate = horse.nextDueItem?.nextDueDate;
  return (
    <ListRow
      title={horse.name}
      subtitle={describeStatus(horse)}
      spokenDetails={dueDate && getDueStatus(dueDate, today).label}
      leading={<HorseAvatar color={horse.color} photoUri={horse.photoUri} size={48} />}
      badge={dueDate && <DueBadge dueDate={dueDate} />}
      onPress={() => router.navigate(ROUTES.horse({ id: horse.id }))}
    >
      <BackupBadge recordId={horse.id} />
    </ListRow>
  );
}
