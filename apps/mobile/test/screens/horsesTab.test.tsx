import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { act, screen } from '@testing-library/react-native';

import { createPhoneWithHorse } from '@/test/horses';
import { press, renderApp, typeText } from '@/test/renderApp';

async function openLargeBarn() {
  const phone = await createPhoneWithHorse({ name: 'Zoë' }, { proExpiresAt: PRO_EXPIRES_AT });
  for (let index = 0; index < 49; index++) await phone.addRecord('horse', { name: `Horse ${index}` });
  await renderApp(phone, '/horses');
}

test('a card shows the next due item', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addEvent({ type: 'dental', date: '2026-06-01', nextDueDate: '2027-06-01' });
  await phone.addEvent({ date: '2027-03-01', nextDueDate: '2027-04-12' });
  await renderApp(phone, '/horses');
  expect(screen.getByRole('button', { name: 'Juniper · Farrier · 2 days overdue' })).toBeOnTheScreen();
});

test('acceptance 1: a free account with 2 horses gets the Paywall instead of the form', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addRecord('horse', { name: 'Atlas' });
  const { getPathname } = await renderApp(phone, '/horses');
  await press('Add horse');
  expect(getPathname()).toBe('/paywall');
  expect(screen.queryByText('Save horse', { includeHiddenElements: true })).toBeNull();
});

test('the free limit holds offline', async () => {
  const phone = await createPhoneWithHorse();
  const { getPathname } = await renderApp(phone, '/horses');
  act(() => phone.setOnline(false));
  await press('Add horse');
  await typeText('Name', 'Atlas');
  await press('Save horse');
  await press('Skip');
  await press('Add horse');
  expect(getPathname()).toBe('/paywall');
});

test('an archived horse counts toward the free limit', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addRecord('horse', { name: 'Atlas', archiveReason: 'sold' });
  const { getPathname } = await renderApp(phone, '/horses');
  await press('Add horse');
  expect(getPathname()).toBe('/paywall');
});

test('an archived horse is listed in its own section, with the reason', async () => {
  await renderApp(await createPhoneWithHorse({ archiveReason: 'retired' }), '/horses');
  expect(screen.getByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Juniper, Retired' })).toBeOnTheScreen();
});

test('search finds one of 50 horses, ignoring case and accents', async () => {
  await openLargeBarn();
  await typeText('Search horses', 'ZOE');
  expect(screen.getAllByRole('button', { name: /Nothing scheduled/ })).toHaveLength(1);
  expect(screen.getByText('Zoë')).toBeOnTheScreen();
});

test('a search without matches can be cleared', async () => {
  await openLargeBarn();
  await typeText('Search horses', 'zebra');
  await press('Clear search');
  expect(screen.getByText('Horse 0')).toBeOnTheScreen();
});
