import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { fireEvent, screen } from '@testing-library/react-native';

import { createPhoneWithHorse, openHorseDetail } from '@/test/horses';
import { createPhone } from '@/test/phone';
import { press, renderApp } from '@/test/renderApp';

test('the profile shows the newest weight check, not the last one entered', async () => {
  const phone = await createPhoneWithHorse({ weightKg: 500 });
  await phone.addEvent({ type: 'weight', date: '2027-04-01', weightKg: 565 });
  await phone.addEvent({ type: 'weight', date: '2027-01-01', weightKg: 540 });
  await openHorseDetail(phone);
  expect(screen.getByRole('button', { name: /^Weight: 565 kg/ })).toBeOnTheScreen();
});

test('allergies show without a tap', async () => {
  await openHorseDetail(await createPhoneWithHorse({ medicalAlerts: 'Penicillin' }));
  expect(screen.getByText('Penicillin')).toBeOnTheScreen();
});

test('feed and identity open under the profile', async () => {
  await openHorseDetail(await createPhoneWithHorse({ feed: 'Soaked hay', microchip: '056098100012345' }));
  await press('Feed, tack, ownership and ID');
  expect(screen.getByText('Soaked hay')).toBeOnTheScreen();
  expect(screen.getByText('056098100012345')).toBeOnTheScreen();
});

test('Rides lists only this horse', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addRecord('ride', { horseId: phone.horseId, discipline: 'Hack' });
  await phone.addRecord('ride', { horseId: await phone.addRecord('horse', { name: 'Atlas' }) });
  await openHorseDetail(phone);
  await press('Rides', 'tab');
  expect(screen.getByRole('button', { name: /rated 8 of 10/ })).toHaveAccessibleName(/^Hack/);
});

test('Log ride starts with this horse', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addRecord('horse', { name: 'Atlas' });
  await openHorseDetail(phone);
  await press('Log ride');
  expect(screen.getByRole('button', { name: 'Horse: Juniper' })).toBeOnTheScreen();
});

test('a horse that does not exist is not found', async () => {
  await renderApp(await createPhone(), '/horse?id=missing');
  expect(screen.getByText('Not found')).toBeOnTheScreen();
});

test('the assistant is locked on the free plan', async () => {
  const { getPathname } = await openHorseDetail(await createPhoneWithHorse());
  await press('Ask assistant, Pro');
  expect(getPathname()).toBe('/paywall');
});

test('the assistant opens on Pro', async () => {
  const phone = await createPhoneWithHorse({}, { proExpiresAt: PRO_EXPIRES_AT });
  const { getPathname } = await openHorseDetail(phone);
  await press('Ask assistant');
  expect(getPathname()).toBe('/assistant');
});

describe('Care at a glance', () => {
  async function openCare() {
    const phone = await createPhoneWithHorse();
    await phone.addEvent({ date: '2027-03-01', nextDueDate: '2027-04-12' });
    await phone.addEvent({
      type: 'vaccination',
      vaccineName: '5-way',
      date: '2027-03-01',
      nextDueDate: '2027-08-30',
    });
    await openHorseDetail(phone);
    await press('Care at a glance');
  }

  test.each([
    'Farrier, Last 1 Mar, Was due 12 Apr · Overdue',
    'Tetanus, Last 1 Mar, in 5-way, Next 30 Aug · Up to date',
    'Rabies, Never recorded',
  ])('has the row "%s"', async (name) => {
    await openCare();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('vaccination is incomplete while a core vaccine was never recorded', async () => {
    await openCare();
    expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  });

  test('a row logs that care', async () => {
    await openCare();
    await press('Rabies, Never recorded');
    await press(/^Save/);
    expect(screen.getByRole('button', { name: /^Rabies, Last 14 Apr, Next 13 Apr 2028/ })).toBeOnTheScreen();
  });
});

describe('Weight trend', () => {
  async function openTrend(weightByDate: Record<string, number>) {
    const phone = await createPhoneWithHorse();
    for (const [date, weightKg] of Object.entries(weightByDate))
      await phone.addEvent({ type: 'weight', date, weightKg });
    await openHorseDetail(phone);
    await press(/^Weight: /);
  }

  test('the chart has a text alternative', async () => {
    await openTrend({ '2027-01-05': 540, '2027-04-01': 565 });
    expect(
      screen.getByRole('img', { name: 'Chart of 2 weight checks. Up 25 kg since 5 Jan.' }),
    ).toBeOnTheScreen();
  });

  test('one check is drawn on an axis around it', async () => {
    await openTrend({ '2027-04-01': 565 });
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(screen.getByText('555')).toBeOnTheScreen();
    expect(screen.getByText('575')).toBeOnTheScreen();
  });

  test('the chart narrows to the latest year', async () => {
    await openTrend({ '2024-01-05': 400, '2027-01-05': 570, '2027-04-01': 565 });
    await press('Latest year', 'radio');
    expect(screen.getByText('Down 5 kg since 5 Jan')).toBeOnTheScreen();
  });
});
