import type { RecordFields, User } from '@hoofnote/domain/records';

import { createPhone, type Phone } from './phone';
import { press, renderApp } from './renderApp';

/** A phone with one horse, named Juniper unless `horseFields` has a name. */
export async function createPhoneWithHorse(
  horseFields: Partial<RecordFields<'horse'>> = {},
  userFields: Partial<User> = {},
) {
  const phone = await createPhone(userFields);
  const horseId = await phone.addRecord('horse', horseFields);
  return {
    ...phone,
    horseId,
    addEvent: (fields: Partial<RecordFields<'healthEvent'>> = {}) =>
      phone.addRecord('healthEvent', { horseId, ...fields }),
  };
}

export async function openHorseDetail(phone: Phone) {
  const app = await renderApp(phone, '/horses');
  await press(/^Juniper/);
  return app;
}

export async function openHorseForm(phone: Phone) {
  const app = await openHorseDetail(phone);
  await press('Edit horse');
  return app;
}
