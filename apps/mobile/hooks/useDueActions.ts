import type { CalendarDate } from '@hoofnote/domain/calendar';
import { getGroupTitle } from '@hoofnote/domain/dueGroups';
import { formatDate } from '@hoofnote/domain/formatDates';
import type { RecordFields } from '@hoofnote/domain/records';

import { ROUTES } from '@/constants/routes';
import type { RecordChange } from '@/lib/database/changes';
import type { DueItem } from '@/lib/database/dueItems';

import { usePlan } from './usePlan';
import { useQuickSave } from './useQuickSave';
import { useToday } from './useToday';

interface DueActions {
  logVisit: () => void;
  markDone: () => void;
  reschedule: (date: CalendarDate) => void;
}

/** Mark done and Reschedule create no record, so they also work at the free limit. */
export function useDueActions(items: DueItem[]): DueActions {
  const today = useToday();
  const { openNewRecord } = usePlan();
  const saveQuickly = useQuickSave();

  function buildUpdates(getFields: (item: DueItem) => Partial<RecordFields<'healthEvent'>>): RecordChange[] {
    return items.map((item) => ({
      action: 'update',
      type: 'healthEvent',
      id: item.id,
      fields: getFields(item),
    }));
  }

  return {
    logVisit: () =>
      openNewRecord('healthEvent', ROUTES.healthEventForm({ dueIds: items.map((item) => item.id).join() })),
    markDone: () =>
      saveQuickly(
        buildUpdates(() => ({ followUpDone: true })),
        {
          message: `Done: ${getGroupTitle(items)}`,
          undoChanges: buildUpdates(() => ({ followUpDone: false })),
        },
      ),
    reschedule: (date) =>
      saveQuickly(
        buildUpdates(() => ({ nextDueDate: date })),
        {
          message: `Moved to ${formatDate(date, today)}`,
          undoChanges: buildUpdates(({ nextDueDate }) => ({ nextDueDate })),
        },
      ),
  };
}
