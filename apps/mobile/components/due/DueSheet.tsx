import { toggleValue } from '@hoofnote/domain/collections';
import { type DueGroup, getGroupTitle } from '@hoofnote/domain/dueGroups';
import { getDueStatus } from '@hoofnote/domain/dueStatus';
import { formatCalendarDate } from '@hoofnote/domain/formatDates';
import { getDueTitle } from '@hoofnote/domain/labels';
import { joinDetails } from '@hoofnote/domain/text';
import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { Disclosure } from '@/components/ui/Disclosure';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useToday';
import type { DueItem } from '@/lib/database/dueItems';

import { DueActions } from './DueActions';

/** More would push the actions off a small screen. */
const MAX_OPEN_ITEMS = 6;

/** The actions of a due row. In a group, they apply to the items that stay selected. */
export function DueSheet({
  items,
  onClose,
}: Pick<DueGroup<DueItem>, 'items'> & { onClose: () => void }): ReactElement {
  const today = useToday();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedItems = items.filter((item) => !excludedIds.includes(item.id));
  const { nextDueDate, type } = items[0];

  return (
    <Sheet
      title={getGroupTitle(items)}
      subtitle={joinDetails(
        formatCalendarDate(nextDueDate, 'EEEE d MMMM'),
        getDueStatus(nextDueDate, today).label,
      )}
      onClose={onClose}
    >
      {items.length > 1 && (
        <Disclosure
          label={`${selectedItems.length} of ${items.length} chosen`}
          isInitiallyOpen={items.length <= MAX_OPEN_ITEMS}
        >
          <ChipGroup
            options={items.map((item) => ({
              value: item.id,
              label: joinDetails(item.horseName, type === 'vaccination' && getDueTitle(item)),
            }))}
            selection={selectedItems.map((item) => item.id)}
            onPress={(id) => setExcludedIds(toggleValue(excludedIds, id))}
          />
        </Disclosure>
      )}
      <DueActions items={selectedItems} onAction={onClose} />
    </Sheet>
  );
}
