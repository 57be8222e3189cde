/** The owner's words for record values. */
import type { EventType, HealthEvent, ProviderRole } from './records';

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  farrier: 'Farrier',
  vet: 'Vet',
  vaccination: 'Vaccination',
  deworming: 'Deworming',
  dental: 'Dental',
  bodywork: 'Body work',
  injury: 'Injury',
  weight: 'Weight',
};
export const EVENT_TYPES = Object.keys(EVENT_TYPE_LABELS) as EventType[];

export const PROVIDER_ROLE_LABELS: Record<ProviderRole, string> = {
  vet: 'Vet',
  farrier: 'Farrier',
  dentist: 'Dentist',
  trainer: 'Trainer',
  barnManager: 'Barn manager',
  other: 'Other',
};
export const PROVIDER_ROLES = Object.keys(PROVIDER_ROLE_LABELS) as ProviderRole[];

/** What was done: "Farrier", "Rabies", "Egg count". */
export function getEventTitle(event: Pick<HealthEvent, 'type' | 'vaccineName' | 'eggsPerGram'>): string {
  if (event.type === 'vaccination' && event.vaccineName) return event.vaccineName;
  if (event.type === 'deworming' && event.eggsPerGram !== null) return 'Egg count';
  return event.type === 'weight' ? 'Weight check' : EVENT_TYPE_LABELS[event.type];
}

/** What is due next. Current guidance rejects dosing by the calendar, so deworming names the test first. */
export function getDueTitle(event: Pick<HealthEvent, 'type' | 'vaccineName'>): string {
  if (event.type === 'deworming') return 'Egg count or dewormer';
  if (event.type === 'injury') return 'Injury check';
  return getEventTitle({ ...event, eggsPerGram: null });
}
