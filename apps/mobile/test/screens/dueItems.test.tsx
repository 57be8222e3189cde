import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { listHealthEvents } from '@/lib/database/healthEvents';
import { listDueRows } from '@/test/dueRows';
import { createPhone } from '@/test/phone';
import { pickDate, press, renderApp } from '@/test/renderApp';

async function createPhoneWithOverdueFarrier() {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse');
  const providerId = await phone.addRecord('provider', {
    name: 'Oakridge Forge',
    role: 'farrier',
    phone: '(202) 555-0142',
  });
  const visit = {
    horseId,
    providerId,
    date: '2027-03-01',
    nextDueDate: '2027-04-12',
    shoeType: 'Full set',
    cost: 180,
  };
  const eventId = await phone.addRecord('healthEvent', visit);
  return { ...phone, horseId, providerId, eventId };
}

async function openDueSheet({ isAtLimit = false } = {}) {
  const phone = await createPhoneWithOverdueFarrier();
  for (let index = 0; isAtLimit && index < 9; index += 1)
    await phone.addRecord('healthEvent', { horseId: phone.horseId, type: 'vet' });
  const app = await renderApp(phone);
  await press(/^Farrier · Juniper/);
  return { ...phone, ...app };
}

test('the Dashboard lists overdue items first, then the rest by date', async () => {
  const phone = await createPhoneWithOverdueFarrier();
  await phone.addRecord('healthEvent', { horseId: phone.horseId, type: 'dental', nextDueDate: '2027-12-01' });
  await phone.addRecord('healthEvent', {
    horseId: phone.horseId,
    type: 'deworming',
    nextDueDate: '2027-04-17',
  });
  await renderApp(phone);
  expect(listDueRows()).toEqual([
    'Farrier · Juniper, 12 Apr · Oakridge Forge, 2 days overdue',
    'Egg count or dewormer · Juniper, 17 Apr, In 3 days',
    'Dental · Juniper, 1 Dec, In 8 months',
  ]);
});

test('an overdue item is red', async () => {
  await renderApp(await createPhoneWithOverdueFarrier());
  expect(screen.getByText('Farrier · Juniper')).toHaveStyle({ color: COLORS.light.error });
});

test('without horses the Dashboard offers to add one', async () => {
  await renderApp(await createPhone());
  expect(screen.getByRole('button', { name: 'Add your first horse' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log ride' })).toBeNull();
});

test('acceptance 3: a new farrier visit replaces the due item', async () => {
  jest.setSystemTime(new Date('2027-04-13T10:00:00Z'));
  await renderApp(await createPhoneWithOverdueFarrier());
  await press('Log health event');
  await press('Save event');
  expect(listDueRows()).toEqual(['Farrier · Juniper, 25 May · Oakridge Forge, In 6 weeks']);
});

test('Log visit repeats the provider, shoe type and cost', async () => {
  const { database, providerId } = await openDueSheet();
  await press('Log visit');
  await press('Save event');
  expect((await listHealthEvents(database, {}))[0]).toMatchObject({
    date: '2027-04-14',
    providerId,
    shoeType: 'Full set',
    cost: 180,
  });
});

test('Log visit closes an item that the rule would leave open', async () => {
  const phone = await createPhone();
  await phone.addRecord('healthEvent', {
    horseId: await phone.addRecord('horse'),
    type: 'vet',
    date: '2027-04-01',
    nextDueDate: '2027-04-20',
  });
  await renderApp(phone);
  await press(/^Vet · Juniper/);
  await press('Log visit');
  await press('Save event');
  expect(listDueRows()).toEqual([]);
});

test('Log visit opens the Paywall at the free limit', async () => {
  const { getPathname } = await openDueSheet({ isAtLimit: true });
  await press('Log visit');
  expect(getPathname()).toBe('/paywall');
});

test('Mark done works at the free limit', async () => {
  await openDueSheet({ isAtLimit: true });
  await press('Mark done');
  expect(listDueRows()).toEqual([]);
});

test('Undo brings back an item that was marked done', async () => {
  await openDueSheet();
  await press('Mark done');
  await press('Undo');
  expect(listDueRows()).toHaveLength(1);
});

test('Reschedule works at the free limit', async () => {
  await openDueSheet({ isAtLimit: true });
  await pickDate('Reschedule', '2027-04-19');
  expect(listDueRows()).toEqual(['Farrier · Juniper, 19 Apr · Oakridge Forge, In 5 days']);
});

test('Call dials the provider', async () => {
  const { services } = await openDueSheet();
  await press('Call Oakridge Forge');
  expect(services.openUrl).toHaveBeenCalledWith('tel:2025550142');
});

test('a horse that is unticked in a group stays due', async () => {
  const phone = await createPhoneWithOverdueFarrier();
  await phone.addRecord('healthEvent', {
    horseId: await phone.addRecord('horse', { name: 'Atlas' }),
    date: '2027-03-01',
    nextDueDate: '2027-04-12',
  });
  await renderApp(phone);
  await press(/^Farrier · 2 horses/);
  await press('Juniper', 'checkbox');
  await press('Mark done');
  expect(listDueRows()).toHaveLength(1);
  expect(screen.queryByRole('button', { name: /Atlas/ })).toBeNull();
});

test('a reminder’s screen says when its item is no longer due', async () => {
  const phone = await createPhoneWithOverdueFarrier();
  await renderApp(phone, `/due-item?id=${phone.eventId}`);
  await press('Mark done');
  expect(screen.getByText('No longer due')).toBeOnTheScreen();
});
