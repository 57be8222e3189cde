import { countDaysBetween } from '@hoofnote/domain/calendar';
import { findOpenFollowUps } from '@hoofnote/domain/followUps';
import { normalizeText } from '@hoofnote/domain/text';
import { skipToken } from '@reduxjs/toolkit/query';

import type { HealthEventItem } from '@/lib/database/healthEvents';
import { findCompletedItems, listPlannedEvents } from '@/lib/forms/visit/visitPlan';
import type { VisitValues } from '@/lib/forms/visit/visitValues';
import { useListEarlierEventsQuery } from '@/store/queries/healthQueries';

import { useDueItems } from './useDueItems';
import type { VisitDraft } from './useHealthEventFormScreen';

export interface VisitHistory {
  completed: { byRule: HealthEventItem[]; byChoice: HealthEventItem[] };
  /** The days from the first horse's last such visit to the due date that it set. */
  getLastInterval: (vaccineName: string | null) => number | null;
}

/** What earlier events mean for the visit in the form. */
export function useVisitHistory(values: VisitValues, { event, dueIds }: VisitDraft): VisitHistory {
  const [horseId] = values.horseIds;
  const { dueItems } = useDueItems();
  const { currentData = [] } = useListEarlierEventsQuery(
    horseId ? { horseId, type: values.type, before: values.date } : skipToken,
  );
  const earlierEvents = currentData.filter((earlier) => earlier.id !== event?.id);
  // An existing event has already closed what it completes, so those items are no longer in the due list.
  const openItems = event ? findOpenFollowUps(earlierEvents) : dueItems;

  function getLastInterval(vaccineName: string | null): number | null {
    const last = earlierEvents.find(
      (earlier) =>
        earlier.nextDueDate && normalizeText(earlier.vaccineName ?? '') === normalizeText(vaccineName ?? ''),
    );
    return last?.nextDueDate ? countDaysBetween(last.date, last.nextDueDate) : null;
  }
  return { completed: findCompletedItems(listPlannedEvents(values), openItems, dueIds), getLastInterval };
}
