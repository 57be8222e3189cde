import { type DueGroup, getCareTitle, getGroupTitle, listHorseNames } from '@hoofnote/domain/dueGroups';
import { getDueStatus } from '@hoofnote/domain/dueStatus';
import { formatDate } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import { type ReactElement, useState } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { memoizeRow } from '@/components/ui/memoizeRow';
import { EVENT_ICONS } from '@/constants/icons';
import { useToday } from '@/hooks/useToday';
import type { DueItem } from '@/lib/database/dueItems';

import { DueBadge } from './DueBadge';
import { DueSheet } from './DueSheet';

function describeGroup(items: DueGroup<DueItem>['items']): string | null {
  const horseNames = listHorseNames(items);
  if (horseNames.length > 1) return horseNames.join(', ');
  return items.length > 1 && items[0].vaccineName
    ? items.map((item) => item.vaccineName).join(', ')
    : items[0].providerName;
}

interface DueGroupRowProps {
  group: DueGroup<DueItem>;
  isHorseHidden: boolean;
}

export const DueGroupRow = memoizeRow(function DueGroupRow({
  group: { items },
  isHorseHidden,
}: DueGroupRowProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { type, nextDueDate } = items[0];
  const { urgency, label } = getDueStatus(nextDueDate, today);
  const isOverdue = urgency === 'overdue';

  return (
    <>
      <ListRow
        title={isHorseHidden ? getCareTitle(items) : getGroupTitle(items)}
        titleColor={isOverdue ? 'error' : 'onSurface'}
        subtitle={joinDetails(formatDate(nextDueDate, today), describeGroup(items))}
        isSubtitlePreview
        spokenDetails={label}
        leading={
          <IconTile icon={EVENT_ICONS[type].icon} tone={isOverdue ? 'error' : EVENT_ICONS[type].tone} />
        }
        badge={<DueBadge dueDate={nextDueDate} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DueSheet items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
});
