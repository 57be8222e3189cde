/** The owner's words for a horse's profile. */
import type { CalendarDate } from './calendar';
import type { Horse } from './records';
import { getYear } from './ridePeriods';
import { formatCount, joinDetails, normalizeText, splitSearchTerms } from './text';
import { formatHeight } from './units';

export type Sex = NonNullable<Horse['sex']>;
export type ArchiveReason = NonNullable<Horse['archiveReason']>;

export const SEX_LABELS: Record<Sex, string> = { mare: 'Mare', gelding: 'Gelding', stallion: 'Stallion' };

export const ARCHIVE_REASON_LABELS: Record<ArchiveReason, string> = {
  sold: 'Sold',
  retired: 'Retired',
  died: 'Died',
};

/** Only the birth year is known, so every horse ages on 1 January. */
function formatAge(birthYear: number, today: CalendarDate): string {
  const age = getYear(today) - birthYear;
  return age > 0 ? formatCount(age, 'year') : 'Foal';
}

/** "Connemara · 14.3 hh · 8 years". */
export function describeBuild({ breed, heightHands, birthYear }: Horse, today: CalendarDate): string {
  return joinDetails(
    breed,
    heightHands !== null && formatHeight(heightHands),
    birthYear !== null && formatAge(birthYear, today),
  );
}

/** "Bay · Irish Sport Horse · Mare · Born 2016". */
export function describeAppearance({ color, breed, sex, birthYear }: Horse): string {
  return joinDetails(color, breed, sex && SEX_LABELS[sex], birthYear !== null && `Born ${birthYear}`);
}

/** Keeps the `horses` whose names, breed, color or microchip contain every word of `search`. */
export function searchHorses(horses: Horse[], search: string): Horse[] {
  const terms = splitSearchTerms(search);
  return horses.filter(({ name, registeredName, breed, color, microchip }) => {
    const text = normalizeText(joinDetails(name, registeredName, breed, color, microchip));
    return terms.every((term) => text.includes(term));
  });
}
