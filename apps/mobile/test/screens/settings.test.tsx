import type { User } from '@hoofnote/domain/records';
import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/lib/services/notifier';
import { buildResponse } from '@/test/fakes/responses';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, selectOption } from '@/test/renderApp';
import { readRequestBody, returnToApp, serveRoutes } from '@/test/sessions';

/** Opens Settings without a network, with a farrier visit due on 25 April. */
async function openSettings(user: Partial<User> = {}, permission: NotificationPermission = 'granted') {
  const phone = await createPhone(user);
  const { notifier } = phone.services;
  notifier.permission = permission;
  await phone.addRecord('healthEvent', {
    horseId: await phone.addRecord('horse'),
    nextDueDate: '2027-04-25',
  });
  return { ...phone, notifier, ...(await renderApp(phone, '/settings')) };
}

async function turnOff(name: string) {
  fireEvent(screen.getByLabelText(name), 'valueChange', false);
  await advanceTime();
}

describe('reminders', () => {
  test('the next reminder is listed with its time', async () => {
    await openSettings();
    expect(await screen.findByRole('button', { name: 'Farrier · Juniper, 24 Apr, 9:00' })).toBeOnTheScreen();
  });

  test('See all lists the later ones', async () => {
    await openSettings();
    await press('Next reminders: See all 4');
    expect(screen.getByText('10 May, 9:00 · If overdue')).toBeOnTheScreen();
  });

  test('the lead time moves the reminder', async () => {
    const { notifier } = await openSettings({ overdueReminderEnabled: false });
    await press('7 days before', 'radio');
    expect(notifier.listFireTimes()).toEqual(['2027-04-18T09:00:00.000Z']);
  });

  test('the hour moves the listed reminder', async () => {
    await openSettings();
    await press(/^Time of day: /);
    await press('18:00', 'radio');
    expect(screen.getByText('24 Apr, 18:00')).toBeOnTheScreen();
  });

  test('turning reminders off cancels them', async () => {
    const { notifier } = await openSettings();
    await turnOff('Remind me');
    expect(notifier.listFireTimes()).toEqual([]);
  });

  test('turning overdue notices off keeps the first reminder', async () => {
    const { notifier } = await openSettings();
    await turnOff('Remind me if overdue');
    expect(notifier.listFireTimes()).toEqual(['2027-04-24T09:00:00.000Z']);
  });

  test('a denied permission links to the system settings', async () => {
    const { services } = await openSettings({}, 'denied');
    await press('Open system settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('the banner goes once permission is given there', async () => {
    const phone = await openSettings({}, 'denied');
    phone.notifier.permission = 'granted';
    await returnToApp(phone);
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('Allow notifications prompts, and then lists the reminders', async () => {
    await openSettings({}, 'undetermined');
    await press('Allow notifications');
    expect(screen.getByText('24 Apr, 9:00')).toBeOnTheScreen();
  });

  test('a failure to schedule is shown', async () => {
    const { notifier } = await openSettings();
    notifier.schedule.mockRejectedValue(new Error('Scheduling failed.'));
    await press('3 days before', 'radio');
    expect(screen.getByText('Couldn’t set your reminders')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test('a change made offline is sent on reconnect', async () => {
    const phone = await openSettings();
    await press(/^Imperial/, 'radio');
    phone.services.fetch.mockClear();
    serveRoutes(phone, { 'PATCH /account': () => buildResponse({ ...phone.user, units: 'imperial' }) });
    act(() => phone.setOnline(true));
    await advanceTime();
    expect(await readRequestBody(phone, '/account')).toEqual({ units: 'imperial' });
  });

  test('the currency can be changed', async () => {
    await openSettings();
    await selectOption('Currency', 'British pound (GBP)');
    expect(screen.getByRole('button', { name: 'Currency: British pound (GBP)' })).toBeOnTheScreen();
  });

  test('a change that the phone cannot store is reported', async () => {
    const { disk } = await openSettings();
    disk.failingStatements = /INSERT INTO outbox/;
    await press(/^Imperial/, 'radio');
    expect(screen.getByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  });
});

describe('account', () => {
  test.each([
    [null, 'Free plan, See what Pro adds'],
    [PRO_EXPIRES_AT, 'Pro plan, Paid until 1 Jan 2199'],
    ['2027-02-01T12:00:00.000Z', 'Free plan, Pro ended on 1 Feb 2027'],
  ])('with proExpiresAt %s the plan reads "%s"', async (proExpiresAt, name) => {
    await openSettings({ proExpiresAt });
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the sync status leads to Backup', async () => {
    const { getPathname } = await openSettings();
    await press(/^Imperial/, 'radio');
    await press(/^1 change waiting to sync/);
    expect(getPathname()).toBe('/backup');
  });

  test('a platform account has no password to change', async () => {
    await openSettings({ hasPassword: false });
    expect(screen.queryByRole('button', { name: 'Change password' })).toBeNull();
  });
});
