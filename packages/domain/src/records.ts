import type { components } from '@hoofnote/api-client';

type Schemas = components['schemas'];

export type Horse = Omit<Schemas['Horse'], 'deleted'>;
export type Ride = Omit<Schemas['Ride'], 'deleted'>;
export type HealthEvent = Omit<Schemas['HealthEvent'], 'deleted'>;
export type Provider = Omit<Schemas['Provider'], 'deleted'>;
export type User = Schemas['User'];
export type Settings = Schemas['Settings'];

export type EventType = HealthEvent['type'];
export type ProviderRole = Provider['role'];
export type Units = User['units'];

export interface RecordByType {
  horse: Horse;
  ride: Ride;
  healthEvent: HealthEvent;
  provider: Provider;
}
export type RecordType = keyof RecordByType;
export type AnyRecord = RecordByType[RecordType];

/** The part of a record that the user enters. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordByType[Type],
  'id' | 'createdAt' | 'updatedAt'
>;

/** Parents come before their children. */
export const RECORD_TYPES = ['horse', 'provider', 'ride', 'healthEvent'] as const satisfies RecordType[];

/** Every field of each record type, with the value that it has until the user enters one. */
export const DEFAULT_FIELDS: { [Type in RecordType]: RecordFields<Type> } = {
  horse: {
    name: '',
    breed: null,
    color: null,
    heightHands: null,
    weightKg: null,
    birthYear: null,
    ownership: null,
    feed: null,
    tack: null,
    photoUri: null,
    sex: null,
    registeredName: null,
    microchip: null,
    passportNumber: null,
    insurer: null,
    medicalAlerts: null,
    archiveReason: null,
  },
  ride: {
    horseId: '',
    startedAt: '',
    durationMin: 0,
    discipline: '',
    rating: 0,
    notes: null,
    isCompetition: false,
    placing: null,
  },
  healthEvent: {
    horseId: '',
    type: 'farrier',
    date: '',
    providerId: null,
    cost: null,
    notes: null,
    shoeType: null,
    vaccineName: null,
    lotNumber: null,
    product: null,
    eggsPerGram: null,
    weightKg: null,
    nextDueDate: null,
    followUpDone: false,
    completesFollowUp: true,
  },
  provider: { name: '', role: 'other', phone: null, email: null, notes: null },
};
