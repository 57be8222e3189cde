import { FREE_LIMITS } from '@hoofnote/domain/plans';
import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { listDueRows } from '@/test/dueRows';
import { createPhoneWithHorse } from '@/test/horses';
import type { Phone } from '@/test/phone';
import { press, renderApp } from '@/test/renderApp';

/** Ends on the Dashboard, with Undo on offer. */
async function deleteEvent(phone: Phone, id: string) {
  const app = await renderApp(phone, `/health-event-form?id=${id}`);
  await press('Delete event');
  return app;
}

async function deleteSecondFarrierVisit() {
  const phone = await createPhoneWithHorse();
  await phone.addEvent({ date: '2027-03-01', nextDueDate: '2027-04-12' });
  await deleteEvent(phone, await phone.addEvent({ date: '2027-04-13', nextDueDate: '2027-05-25' }));
}

async function deleteOneOfEvents(eventCount: number) {
  const phone = await createPhoneWithHorse();
  for (let index = 1; index < eventCount; index += 1) await phone.addEvent();
  return deleteEvent(phone, await phone.addEvent());
}

test('the due list reopens the earlier visit at once', async () => {
  await deleteSecondFarrierVisit();
  expect(listDueRows()).toEqual(['Farrier · Juniper, 12 Apr, 2 days overdue']);
});

test('Undo restores the due list', async () => {
  await deleteSecondFarrierVisit();
  await press('Undo');
  expect(listDueRows()).toEqual(['Farrier · Juniper, 25 May, In 41 days']);
});

test('at the free limit, the freed slot can be used at once', async () => {
  await deleteOneOfEvents(FREE_LIMITS.healthEvent);
  await press('Log health event');
  await press('Save event');
  expect(screen.getByText('Farrier saved')).toBeOnTheScreen();
});

test('above the free limit, the Paywall still opens', async () => {
  const { getPathname } = await deleteOneOfEvents(FREE_LIMITS.healthEvent + 1);
  await press('Log health event');
  expect(getPathname()).toBe('/paywall');
});

test('an export leaves the event out', async () => {
  const phone = await createPhoneWithHorse({}, { proExpiresAt: PRO_EXPIRES_AT });
  await phone.addEvent({ type: 'dental' });
  await renderApp(phone, '/health');
  await press(/^Dental/);
  await press('Delete event');
  await press(/^Export CSV/);
  expect(phone.services.shareFile).not.toHaveBeenCalled();
});

describe('a ride', () => {
  async function deleteTodaysRide() {
    const phone = await createPhoneWithHorse();
    await phone.addRecord('ride', { horseId: phone.horseId, discipline: 'Hack' });
    await renderApp(phone, '/rides');
    await press(/Hack/);
    await press('Delete ride');
  }

  test('leaves the month’s total', async () => {
    await deleteTodaysRide();
    expect(screen.getByText('None yet this month')).toBeOnTheScreen();
  });

  test('leaves the Dashboard', async () => {
    await deleteTodaysRide();
    await press('Dashboard', 'tab');
    expect(screen.queryByText(/Hack|45 min/)).toBeNull();
  });
});
