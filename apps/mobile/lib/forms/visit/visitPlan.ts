/** The events that a visit will save, and the follow-ups that they complete. */
import type { CalendarDate } from '@hoofnote/domain/calendar';
import {
  completesFollowUp,
  isSameSeries,
  type SeriesEvent,
  suggestNextDueDate,
} from '@hoofnote/domain/followUps';
import { removeDuplicateNames, sanitizeText } from '@hoofnote/domain/text';

import { getCareKey, getDoseKey, type VisitValues } from './visitValues';

/** One kind of care in a visit: a vaccine, or else the event type itself. */
export interface VisitCare {
  key: string;
  vaccineName: string | null;
  nextDueDate: CalendarDate | null;
}

export function listCare(values: VisitValues): VisitCare[] {
  const { type, date, dueDates } = values;
  const vaccineNames = removeDuplicateNames([
    ...values.vaccineNames,
    sanitizeText(values.typedVaccine),
  ]).filter(Boolean);
  return (type === 'vaccination' ? vaccineNames : [null]).map((vaccineName) => {
    const key = getCareKey(values, vaccineName);
    const chosenDate = dueDates[key];
    return {
      key,
      vaccineName,
      nextDueDate: chosenDate === undefined ? suggestNextDueDate({ type, date, vaccineName }) : chosenDate,
    };
  });
}

export function listPlannedEvents(values: VisitValues): SeriesEvent[] {
  const { type, date, followUpDone, skippedDoses } = values;
  const care = listCare(values);
  return values.horseIds.flatMap((horseId) =>
    care
      .filter(({ vaccineName }) => !skippedDoses.includes(getDoseKey(horseId, vaccineName)))
      .map(({ vaccineName, nextDueDate }) => ({
        horseId,
        type,
        date,
        vaccineName,
        nextDueDate,
        followUpDone,
        completesFollowUp: values.completesFollowUp,
      })),
  );
}

/** Whether `event` is the visit that the user chose to log for `item`. A vet's visit also answers an injury check. */
function isVisitFor(event: SeriesEvent, item: SeriesEvent): boolean {
  const isInjuryCheck = item.type === 'injury' && event.type === 'vet' && event.horseId === item.horseId;
  return event.date >= item.date && (isInjuryCheck || isSameSeries(event, item));
}

/**
 * The `openItems` that `events` would complete: by the rule, or because the visit is logged for them (`dueIds`).
 * The latter need `followUpDone` set.
 */
export function findCompletedItems<Item extends SeriesEvent & { id: string }>(
  events: SeriesEvent[],
  openItems: Item[],
  dueIds: string[],
): { byRule: Item[]; byChoice: Item[] } {
  const completingEvents = events.map((event) => ({ ...event, completesFollowUp: true }));
  const byRule = openItems.filter((item) => completingEvents.some((event) => completesFollowUp(event, item)));
  const byChoice = openItems.filter(
    (item) =>
      dueIds.includes(item.id) && !byRule.includes(item) && events.some((event) => isVisitFor(event, item)),
  );
  return { byRule, byChoice };
}
