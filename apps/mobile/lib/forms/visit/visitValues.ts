/** The values of the Health Event Form. One visit can become several events: one for each horse and vaccine. */
import type { CalendarDate } from '@hoofnote/domain/calendar';
import { groupBy } from '@hoofnote/domain/collections';
import { sumAmounts } from '@hoofnote/domain/costs';
import { suggestNextDueDate } from '@hoofnote/domain/followUps';
import { type DecimalSeparator, formatDecimalInput } from '@hoofnote/domain/numbers';
import type { EventType, HealthEvent, Units } from '@hoofnote/domain/records';
import { normalizeText, removeDuplicateNames } from '@hoofnote/domain/text';
import { convertFromKg } from '@hoofnote/domain/units';

import type { DueItem } from '../../database/dueItems';

export interface VisitValues {
  type: EventType;
  horseIds: string[];
  date: CalendarDate;
  /** Empty for none. */
  providerId: string;
  cost: string;
  notes: string;
  shoeType: string;
  product: string;
  isEggCount: boolean;
  /** A weight or an egg count, by horse id. */
  measurements: Record<string, string>;
  vaccineNames: string[];
  /** A vaccine in addition to `vaccineNames`. An existing event's only vaccine is here. */
  typedVaccine: string;
  /** By `getDoseKey`: the vaccines that one of the horses did not get. */
  skippedDoses: string[];
  /** By `getCareKey`. */
  lotNumbers: Record<string, string>;
  /** By `getCareKey`: the due dates that the user set, or null for those turned off. Any other follows the suggestion. */
  dueDates: Record<string, CalendarDate | null | undefined>;
  completesFollowUp: boolean;
  followUpDone: boolean;
}

/** The key of `typedVaccine` omits its name, so that correcting the name keeps its lot number and due date. */
export function getCareKey(
  { type, vaccineNames }: Pick<VisitValues, 'type' | 'vaccineNames'>,
  vaccineName: string | null,
): string {
  return `${type}/${vaccineNames.find((name) => name === vaccineName) ?? ''}`;
}

export function getDoseKey(horseId: string, vaccineName: string | null): string {
  return `${horseId}/${vaccineName ?? ''}`;
}

export function buildVisitValues(today: CalendarDate, values: Partial<VisitValues>): VisitValues {
  return {
    type: 'farrier',
    horseIds: [],
    date: today,
    providerId: '',
    cost: '',
    notes: '',
    shoeType: '',
    product: '',
    isEggCount: false,
    measurements: {},
    vaccineNames: [],
    typedVaccine: '',
    skippedDoses: [],
    lotNumbers: {},
    dueDates: {},
    completesFollowUp: true,
    followUpDone: false,
    ...values,
  };
}

/** 85.5 reads "85.50". */
function formatCostInput(cost: number | null, decimalSeparator: DecimalSeparator): string {
  return formatDecimalInput(cost, decimalSeparator).replace(/[.,]\d$/, '$&0');
}

export function convertEventToValues(
  event: HealthEvent,
  units: Units,
  decimalSeparator: DecimalSeparator,
): VisitValues {
  const { type, horseId, vaccineName, weightKg, eggsPerGram, nextDueDate } = event;
  const careKey = getCareKey({ type, vaccineNames: [] }, vaccineName);
  const measurement = weightKg === null ? eggsPerGram : convertFromKg(weightKg, units);
  return buildVisitValues(event.date, {
    type,
    horseIds: [horseId],
    providerId: event.providerId ?? '',
    cost: formatCostInput(event.cost, decimalSeparator),
    notes: event.notes ?? '',
    shoeType: event.shoeType ?? '',
    product: event.product ?? '',
    isEggCount: eggsPerGram !== null,
    measurements: { [horseId]: formatDecimalInput(measurement, decimalSeparator) },
    typedVaccine: vaccineName ?? '',
    lotNumbers: { [careKey]: event.lotNumber ?? '' },
    dueDates: nextDueDate === suggestNextDueDate(event) ? {} : { [careKey]: nextDueDate },
    completesFollowUp: event.completesFollowUp,
    followUpDone: event.followUpDone,
  });
}

function getCommonValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

/** A visit for `items` repeats the provider, shoe type and cost that all of their horses had last time. */
export function convertDueItemsToValues(
  items: DueItem[],
  today: CalendarDate,
  decimalSeparator: DecimalSeparator,
): VisitValues {
  const itemsByHorse = groupBy(items, (item) => item.horseId);
  const horseIds = [...itemsByHorse.keys()];
  const costs = [...itemsByHorse.values()].map((horseItems) =>
    sumAmounts(horseItems.map(({ cost }) => ({ amount: cost ?? 0 }))),
  );
  const vaccineNames = removeDuplicateNames(items.flatMap((item) => item.vaccineName ?? []));
  const isDue = (horseId: string, name: string): boolean =>
    items.some(
      (item) => item.horseId === horseId && normalizeText(item.vaccineName ?? '') === normalizeText(name),
    );

  return buildVisitValues(today, {
    type: items[0]?.type ?? 'farrier',
    horseIds,
    providerId:
      getCommonValue(items.map((item) => (item.providerName === null ? null : item.providerId))) ?? '',
    shoeType: getCommonValue(items.map((item) => item.shoeType)) ?? '',
    cost: formatCostInput(getCommonValue(costs) || null, decimalSeparator),
    vaccineNames,
    skippedDoses: horseIds.flatMap((horseId) =>
      vaccineNames.filter((name) => !isDue(horseId, name)).map((name) => getDoseKey(horseId, name)),
    ),
  });
}
