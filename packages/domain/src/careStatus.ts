/** The last and the next date of each kind of routine care, for one horse. */
import { VACCINES } from '@hoofnote/guides/vaccines';

import type { CalendarDate } from './calendar';
import { findOpenFollowUps, type SeriesEvent } from './followUps';
import { getEventTitle } from './labels';
import type { EventType } from './records';
import { removeDuplicateNames } from './text';
import { coversVaccine, findVaccine } from './vaccines';

export const CARE_TYPES = ['farrier', 'deworming', 'dental', 'vaccination'] as const satisfies EventType[];

export interface CareKind {
  type: (typeof CARE_TYPES)[number];
  vaccineName: string | null;
}

export interface CareStatus extends CareKind {
  /** "Farrier" or "Rabies". */
  title: string;
  /** Null when this care was never recorded. */
  lastDate: CalendarDate | null;
  /** The combination vaccine that the last dose was part of. */
  combinationName: string | null;
  /** The earliest open follow-up. Null when none is scheduled. */
  nextDueDate: CalendarDate | null;
}

/** The core vaccines, the other single vaccines that `givenNames` cover, and the names that are not listed. */
function listVaccineNames(givenNames: (string | null)[]): (string | null)[] {
  const listedNames = VACCINES.filter(
    ({ name, group }) =>
      group === 'core' ||
      (group === 'riskBased' && givenNames.some((givenName) => coversVaccine(givenName, name))),
  ).map((vaccine) => vaccine.name);
  const typedNames = givenNames.flatMap((name) => (name && !findVaccine(name) ? [name] : []));
  return [
    ...listedNames,
    ...removeDuplicateNames(typedNames).sort(),
    ...(givenNames.includes(null) ? [null] : []),
  ];
}

function buildStatus(kind: CareKind, events: SeriesEvent[]): CareStatus {
  const lastEvent = events.at(-1);
  const lastVaccine = findVaccine(lastEvent?.vaccineName ?? null);
  // Under one name the doses form one series, so a single booster renews its part of an earlier combination.
  const series = events.map((event) => ({ ...event, vaccineName: kind.vaccineName }));
  const dueDates = findOpenFollowUps(series).map((event) => event.nextDueDate);
  return {
    ...kind,
    title: getEventTitle({ ...kind, eggsPerGram: null }),
    lastDate: lastEvent?.date ?? null,
    combinationName: lastVaccine?.group === 'combination' ? lastVaccine.name : null,
    nextDueDate: dueDates.sort()[0] ?? null,
  };
}

/** `events` belong to one horse and are ordered by date, oldest first. */
export function computeCareStatus(events: SeriesEvent[]): CareStatus[] {
  return CARE_TYPES.flatMap((type) => {
    const typeEvents = events.filter((event) => event.type === type);
    if (type !== 'vaccination') return buildStatus({ type, vaccineName: null }, typeEvents);

    const givenNames = [...new Set(typeEvents.map((event) => event.vaccineName))];
    return listVaccineNames(givenNames).map((vaccineName) => {
      const coveringNames = givenNames.filter((givenName) => coversVaccine(givenName, vaccineName));
      const doses = typeEvents.filter((event) => coveringNames.includes(event.vaccineName));
      return buildStatus({ type, vaccineName }, doses);
    });
  });
}
