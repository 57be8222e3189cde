import type { CalendarDate } from '@hoofnote/domain/calendar';
import { CARE_TYPES, type CareKind, computeCareStatus } from '@hoofnote/domain/careStatus';
import { suggestNextDueDate } from '@hoofnote/domain/followUps';
import type { RecordFields } from '@hoofnote/domain/records';
import * as v from 'valibot';

export interface CareDate extends CareKind {
  date: CalendarDate | null;
}

export type CareDatesValues = { entries: CareDate[] };

/** The care that Care at a glance lists for a horse without history. */
export const INITIAL_CARE_DATES: CareDatesValues = {
  entries: computeCareStatus([]).map(({ type, vaccineName }) => ({ type, vaccineName, date: null })),
};

export function buildCareDatesSchema(today: CalendarDate): v.GenericSchema<CareDatesValues> {
  const entrySchema = v.object({
    type: v.picklist(CARE_TYPES),
    vaccineName: v.nullable(v.string()),
    date: v.nullable(v.pipe(v.string(), v.maxValue(today, 'Choose today or an earlier date.'))),
  });
  return v.object({ entries: v.array(entrySchema) });
}

/** One health event for each entry that has a date, due again after the suggested interval. */
export function convertToEvents(
  entries: CareDate[],
  horseId: string,
): Partial<RecordFields<'healthEvent'>>[] {
  return entries.flatMap(({ date, ...kind }) =>
    date === null ? [] : { ...kind, horseId, date, nextDueDate: suggestNextDueDate({ ...kind, date }) },
  );
}
