import { randomUUID } from 'node:crypto';

import { toCalendarDate } from '../calendar';
import { DEFAULT_FIELDS, type RecordByType, type RecordFields, type RecordType, type User } from '../records';

/** Valid fields for a record of `type`, dated now. A ride or a health event also needs a `horseId`. */
export function buildFields<Type extends RecordType>(
  type: Type,
  fields: Partial<RecordFields<Type>> = {},
): RecordFields<Type> {
  const now = new Date();
  const requiredFields = {
    horse: { name: 'Juniper' },
    ride: { startedAt: now.toISOString(), durationMin: 45, discipline: 'Dressage', rating: 8 },
    healthEvent: { type: 'farrier', date: toCalendarDate(now) },
    provider: { name: 'Valley Equine', role: 'vet' },
  };
  return { ...DEFAULT_FIELDS[type], ...requiredFields[type], ...fields };
}

export function buildRecord<Type extends RecordType>(
  type: Type,
  fields: Partial<RecordFields<Type>> = {},
): RecordByType[Type] {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    createdAt: now,
    updatedAt: now,
    ...buildFields(type, fields),
  } as RecordByType[Type];
}

export const PRO_EXPIRES_AT = '2199-01-01T00:00:00.000Z';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'rider@example.com',
    createdAt: '2026-01-01T00:00:00.000Z',
    plan: fields.proExpiresAt ? 'pro' : 'free',
    proExpiresAt: null,
    hasPassword: true,
    reminderEnabled: true,
    overdueReminderEnabled: true,
    reminderLeadDays: 1,
    reminderHour: 9,
    units: 'metric',
    currency: 'USD',
    timeZone: 'UTC',
    ...fields,
  };
}
