import { randomUUID } from 'node:crypto';

import { buildFields, buildRecord, buildUser } from '@hoofnote/domain/testing/factories';
import { act, screen } from '@testing-library/react-native';

import type { RecordChange } from '@/lib/database/changes';
import type { NotificationPermission } from '@/lib/services/notifier';
import { saveRecords } from '@/store/recordThunks';
import { buildResponse } from '@/test/fakes/responses';
import { createPhone, type Phone } from '@/test/phone';
import { advanceTime, renderApp } from '@/test/renderApp';
import { refuseSession, returnToApp, serveRoutes, signInAs } from '@/test/sessions';

const DAY_AFTER_TOMORROW = '2027-04-16';
const TOMORROW_AT_NINE = '2027-04-15T09:00:00.000Z';

async function createPhoneWithHorse(permission: NotificationPermission = 'granted') {
  const phone = await createPhone({ overdueReminderEnabled: false });
  phone.services.notifier.permission = permission;
  return { ...phone, notifier: phone.services.notifier, horseId: await phone.addRecord('horse') };
}

async function createPhoneWithDueItem(permission?: NotificationPermission) {
  const phone = await createPhoneWithHorse(permission);
  const eventId = await phone.addRecord('healthEvent', {
    horseId: phone.horseId,
    nextDueDate: DAY_AFTER_TOMORROW,
  });
  return { ...phone, eventId };
}

/** Starts the app, and returns a function that saves as a form does. */
async function startApp(phone: Phone) {
  const { store } = await renderApp(phone);
  return async (change: RecordChange) => {
    await act(() => store.dispatch(saveRecords([change])));
    await advanceTime();
  };
}

function buildNewEvent(horseId: string, nextDueDate: string | null): RecordChange {
  const fields = buildFields('healthEvent', { horseId, nextDueDate });
  return { action: 'create', type: 'healthEvent', id: randomUUID(), fields };
}

function serveDueItem(phone: Phone, horseId: string) {
  const event = {
    ...buildRecord('healthEvent', { horseId, nextDueDate: DAY_AFTER_TOMORROW }),
    deleted: false,
  };
  const page = { horses: [], rides: [], providers: [], healthEvents: [event], user: phone.user };
  serveRoutes(phone, {
    'GET /sync': () =>
      buildResponse({ ...page, cursor: '1', hasMore: false, serverTime: new Date().toISOString() }),
  });
}

describe('scheduling', () => {
  test('acceptance 6: an item due the day after tomorrow fires tomorrow at 09:00', async () => {
    const phone = await createPhoneWithHorse();
    const saveChange = await startApp(phone);
    await saveChange(buildNewEvent(phone.horseId, DAY_AFTER_TOMORROW));
    expect(phone.notifier.listFireTimes()).toEqual([TOMORROW_AT_NINE]);
  });

  test('acceptance 10: deleting a horse cancels its reminders and no others', async () => {
    const phone = await createPhoneWithDueItem();
    const otherHorseId = await phone.addRecord('horse', { name: 'Atlas' });
    await phone.addRecord('healthEvent', { horseId: otherHorseId, nextDueDate: DAY_AFTER_TOMORROW });
    const saveChange = await startApp(phone);
    expect(phone.notifier.listFireTimes()).toHaveLength(2);
    await saveChange({ action: 'delete', type: 'horse', id: phone.horseId });
    expect(await phone.notifier.listScheduled()).toMatchObject([{ title: 'Farrier · Atlas' }]);
  });

  test('permission given in the system settings takes effect on return to the app', async () => {
    const phone = await createPhoneWithDueItem('denied');
    await startApp(phone);
    phone.notifier.permission = 'granted';
    await returnToApp(phone);
    expect(phone.notifier.listFireTimes()).toEqual([TOMORROW_AT_NINE]);
  });
});

describe('the permission prompt', () => {
  test('is not shown at launch', async () => {
    const phone = await createPhoneWithDueItem('undetermined');
    await startApp(phone);
    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is not shown for an event without a due date', async () => {
    const phone = await createPhoneWithHorse('undetermined');
    const saveChange = await startApp(phone);
    await saveChange(buildNewEvent(phone.horseId, null));
    expect(phone.notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('follows the first saved due date, which is then scheduled', async () => {
    const phone = await createPhoneWithHorse('undetermined');
    const saveChange = await startApp(phone);
    await saveChange(buildNewEvent(phone.horseId, DAY_AFTER_TOMORROW));
    expect(phone.notifier.listFireTimes()).toEqual([TOMORROW_AT_NINE]);
  });

  test('follows a first due date that arrives by sync, which is then scheduled', async () => {
    const phone = await createPhoneWithHorse('undetermined');
    serveDueItem(phone, phone.horseId);
    await startApp(phone);
    expect(phone.notifier.listFireTimes()).toEqual([TOMORROW_AT_NINE]);
  });

  test('is not repeated after a refusal, although Android allows a second one', async () => {
    const phone = await createPhoneWithHorse('undetermined');
    phone.notifier.promptResult = 'undetermined';
    const saveChange = await startApp(phone);
    await saveChange(buildNewEvent(phone.horseId, DAY_AFTER_TOMORROW));
    await saveChange(buildNewEvent(phone.horseId, '2027-05-01'));
    expect(phone.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('when the session ends', () => {
  test('expiry keeps the reminders, also across a restart', async () => {
    const phone = await createPhoneWithDueItem();
    const app = await renderApp(phone);
    await refuseSession(phone, 'invalid_token');
    app.unmount();
    await renderApp(phone);
    expect(phone.notifier.listFireTimes()).toEqual([TOMORROW_AT_NINE]);
  });

  test('signing in to another account cancels them, delivered ones included', async () => {
    const phone = await createPhoneWithDueItem();
    await startApp(phone);
    await refuseSession(phone, 'invalid_token');
    await signInAs(phone, buildUser({ email: 'other@example.com' }));
    expect(phone.notifier.cancelAll).toHaveBeenCalled();
    expect(phone.notifier.listFireTimes()).toEqual([]);
  });

  test('a deletion on another phone cancels them', async () => {
    const phone = await createPhoneWithDueItem();
    await startApp(phone);
    await refuseSession(phone, 'account_deleted');
    expect(phone.notifier.listFireTimes()).toEqual([]);
  });
});

describe('a tap opens the due item', () => {
  test('while the app runs', async () => {
    const phone = await createPhoneWithDueItem();
    await startApp(phone);
    act(() => phone.notifier.tapReminder(phone.eventId));
    await advanceTime();
    expect(await screen.findByRole('heading', { name: 'Farrier · Juniper' })).toBeOnTheScreen();
  });

  test('from a cold start', async () => {
    const phone = await createPhoneWithDueItem();
    phone.notifier.tapReminder(phone.eventId);
    await startApp(phone);
    expect(await screen.findByRole('heading', { name: 'Farrier · Juniper' })).toBeOnTheScreen();
  });

  test('after Sign in, if the session had expired', async () => {
    const phone = await createPhoneWithDueItem();
    await startApp(phone);
    await refuseSession(phone, 'invalid_token');
    phone.notifier.tapReminder(phone.eventId);
    await signInAs(phone, phone.user);
    expect(await screen.findByRole('heading', { name: 'Farrier · Juniper' })).toBeOnTheScreen();
  });
});
