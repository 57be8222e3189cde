/** Which follow-ups are open. Derived from the events alone, so every order of edits and syncs agrees. */
import { addCalendarDays, type CalendarDate } from './calendar';
import type { EventType, HealthEvent } from './records';
import { coversVaccine, findVaccine } from './vaccines';

export type SeriesEvent = Pick<
  HealthEvent,
  'horseId' | 'type' | 'date' | 'vaccineName' | 'nextDueDate' | 'followUpDone' | 'completesFollowUp'
>;

/** Routine care, and the days until it is due again. Other types get no suggestion. */
const INTERVAL_DAYS: Partial<Record<EventType, number>> = {
  farrier: 42,
  vaccination: 365,
  deworming: 91,
  dental: 365,
};
const BIANNUAL_INTERVAL_DAYS = 182;

export function getSuggestedInterval(type: EventType, vaccineName: string | null): number | null {
  if (type === 'vaccination' && findVaccine(vaccineName)?.frequency === 'biannual')
    return BIANNUAL_INTERVAL_DAYS;
  return INTERVAL_DAYS[type] ?? null;
}

export function suggestNextDueDate(
  event: Pick<HealthEvent, 'type' | 'date' | 'vaccineName'>,
): CalendarDate | null {
  const intervalDays = getSuggestedInterval(event.type, event.vaccineName);
  return intervalDays === null ? null : addCalendarDays(event.date, intervalDays);
}

/** Whether `event` is the care that the follow-up of `earlier` asks for, whatever its date. */
export function isSameSeries(event: SeriesEvent, earlier: SeriesEvent): boolean {
  return (
    event.horseId === earlier.horseId &&
    event.type === earlier.type &&
    (event.type !== 'vaccination' || coversVaccine(event.vaccineName, earlier.vaccineName))
  );
}

export function completesFollowUp(event: SeriesEvent, earlier: SeriesEvent): boolean {
  if (!event.completesFollowUp || earlier.nextDueDate === null || event.date <= earlier.date) return false;
  const isEarlyRoutineVisit = event.type in INTERVAL_DAYS && event.nextDueDate !== null;
  return (event.date >= earlier.nextDueDate || isEarlyRoutineVisit) && isSameSeries(event, earlier);
}

/** Returns the `events` whose follow-up is still open. */
export function findOpenFollowUps<Event extends SeriesEvent>(events: Event[]): Event[] {
  // Of the events that differ only in date, the latest completes whatever the others do. Comparing with those
  // alone keeps the cost linear in the length of the history.
  const latestByKind = new Map<string, Event>();
  for (const event of events.filter((candidate) => candidate.completesFollowUp)) {
    const kind = [event.horseId, event.type, event.vaccineName, event.nextDueDate === null].join('\n');
    if (event.date > (latestByKind.get(kind)?.date ?? '')) latestByKind.set(kind, event);
  }
  const latestEvents = [...latestByKind.values()];
  return events.filter(
    (event) =>
      event.nextDueDate !== null &&
      !event.followUpDone &&
      !latestEvents.some((latest) => completesFollowUp(latest, event)),
  );
}
