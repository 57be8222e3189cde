import { getSheddingClass } from './eggCounts';
import type { HealthEvent, Units } from './records';
import { formatWeight } from './units';

export type EventDetailFields = Pick<
  HealthEvent,
  'shoeType' | 'vaccineName' | 'lotNumber' | 'product' | 'eggsPerGram' | 'weightKg'
>;

/** An event's type-specific fields as one line for a document: "Rabies, lot A12" or "540 kg". */
export function formatEventDetails(event: EventDetailFields, units: Units): string {
  const { shoeType, vaccineName, lotNumber, product, eggsPerGram, weightKg } = event;
  return [
    shoeType,
    vaccineName,
    product,
    lotNumber && `lot ${lotNumber}`,
    eggsPerGram !== null && `Egg count: ${eggsPerGram} eggs/g (${getSheddingClass(eggsPerGram)} shedder)`,
    weightKg !== null && formatWeight(weightKg, units),
  ]
    .filter(Boolean)
    .join(', ');
}
