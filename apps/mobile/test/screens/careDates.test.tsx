import { screen } from '@testing-library/react-native';

import { listDueItems } from '@/lib/database/dueItems';
import { getPlanUsage } from '@/lib/database/planUsage';
import { createPhoneWithHorse } from '@/test/horses';
import { createPhone, type Phone } from '@/test/phone';
import { pickDate, press, renderApp, selectOption, typeText } from '@/test/renderApp';

async function addHorse(phone: Phone, url = '/horses', buttonName = 'Add horse') {
  const app = await renderApp(phone, url);
  await press(buttonName);
  await typeText('Name', 'Atlas');
  await press('Save horse');
  return app;
}

async function createPhoneWithEvents(eventCount: number) {
  const phone = await createPhoneWithHorse();
  for (let index = 0; index < eventCount; index++) await phone.addEvent();
  return phone;
}

async function enterTwoDates() {
  await pickDate(/^Farrier: /, '2027-03-01');
  await pickDate(/^Rabies: /, '2026-09-10');
}

test('each date becomes a due item', async () => {
  const phone = await createPhone();
  await addHorse(phone);
  await enterTwoDates();
  await press('Save dates');
  expect(await listDueItems(phone.database)).toMatchObject([
    { type: 'farrier', date: '2027-03-01', nextDueDate: '2027-04-12' },
    { vaccineName: 'Rabies', date: '2026-09-10', nextDueDate: '2027-09-10' },
  ]);
});

test('another vaccine gets its own interval', async () => {
  const phone = await createPhone();
  await addHorse(phone);
  await selectOption('Another vaccine or a combination', 'Influenza');
  await pickDate(/^Influenza: /, '2027-03-01');
  await press('Save dates');
  expect(await listDueItems(phone.database)).toMatchObject([
    { vaccineName: 'Influenza', nextDueDate: '2027-08-30' },
  ]);
});

test('the step says how many records it makes', async () => {
  await addHorse(await createPhone());
  await enterTwoDates();
  expect(screen.getByText('Saves 2 health events.')).toBeOnTheScreen();
});

test('a cleared date is not counted', async () => {
  await addHorse(await createPhone());
  await enterTwoDates();
  await press('Clear Rabies');
  expect(screen.getByText('Saves 1 health event.')).toBeOnTheScreen();
});

test('a future date gets a message', async () => {
  await addHorse(await createPhone());
  await pickDate(/^Farrier: /, '2027-05-01');
  await press('Save dates');
  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
});

test('saving ends on the Dashboard when the horse was added there', async () => {
  const { getPathname } = await addHorse(await createPhone(), '/', 'Add your first horse');
  await enterTwoDates();
  await press('Save dates');
  expect(getPathname()).toBe('/');
});

test('Skip ends on the Horses tab when the horse was added there', async () => {
  const { getPathname } = await addHorse(await createPhone());
  await press('Skip');
  expect(getPathname()).toBe('/horses');
});

test('dates past the free limit open the Paywall, and none is saved', async () => {
  const phone = await createPhoneWithEvents(9);
  const { getPathname } = await addHorse(phone);
  await enterTwoDates();
  await press('Save dates');
  expect(getPathname()).toBe('/paywall');
  expect((await getPlanUsage(phone.database)).healthEvent).toBe(9);
});

test('the step is left out when no free health event remains', async () => {
  const { getPathname } = await addHorse(await createPhoneWithEvents(10));
  expect(getPathname()).toBe('/horses');
});
