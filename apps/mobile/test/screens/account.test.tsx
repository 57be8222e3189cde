import { screen } from '@testing-library/react-native';

import { readStoredSession } from '@/lib/session/storedSession';
import { buildErrorResponse, buildResponse } from '@/test/fakes/responses';
import { createPhone, type Phone } from '@/test/phone';
import { press, renderApp, typeText } from '@/test/renderApp';
import { readRequestBody, serveRoutes } from '@/test/sessions';

const NO_DATA = { databaseCount: 0, reminderCount: 0, hasSession: false };
const ALL_DATA = { databaseCount: 1, reminderCount: 4, hasSession: true };

async function openSettings() {
  const phone = await createPhone();
  await phone.addRecord('healthEvent', {
    horseId: await phone.addRecord('horse'),
    nextDueDate: '2027-04-25',
  });
  return { ...phone, ...(await renderApp(phone, '/settings')) };
}

async function inspectPhone({ disk, services }: Phone) {
  return {
    databaseCount: disk.databases.size,
    reminderCount: services.notifier.listFireTimes().length,
    hasSession: (await readStoredSession(services.secureStore)) !== null,
  };
}

describe('Sign out', () => {
  test('erases the records, the reminders and the session, also without a network', async () => {
    const phone = await openSettings();
    await press('Sign out');
    await press('Sign out of this phone');
    expect(await inspectPhone(phone)).toEqual(NO_DATA);
  });

  test('counts the changes and photos that would be lost', async () => {
    const { database } = await openSettings();
    await database.query(
      "INSERT INTO file_uploads (id, contentType) VALUES ('a', 'image/jpeg'), ('b', 'image/jpeg')",
    );
    await press('3 days before', 'radio');
    await press('Sign out');
    expect(
      await screen.findByText(/you lose 1 change and 2 photos that only this phone has/),
    ).toBeOnTheScreen();
  });

  test('Stay signed in erases nothing', async () => {
    const phone = await openSettings();
    await press('3 days before', 'radio');
    await press('Sign out');
    await press('Stay signed in');
    expect(await inspectPhone(phone)).toEqual(ALL_DATA);
  });
});

describe('Delete account', () => {
  async function deleteAccount(answer = 'Delete for good') {
    await press('Delete account');
    await press('Delete my account');
    await press(answer);
  }

  test('says that a subscription must be cancelled in the store', async () => {
    await openSettings();
    await press('Delete account');
    expect(screen.getByText(/cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  });

  test('clears the phone once the server has deleted it', async () => {
    const phone = await openSettings();
    serveRoutes(phone, { 'DELETE /account': () => buildResponse(null, 204) });
    await deleteAccount();
    expect(await inspectPhone(phone)).toEqual(NO_DATA);
  });

  test('clears the phone if an earlier attempt had reached the server', async () => {
    const phone = await openSettings();
    serveRoutes(phone, { 'DELETE /account': () => buildErrorResponse(401, 'account_deleted') });
    await deleteAccount();
    expect(await inspectPhone(phone)).toEqual(NO_DATA);
  });

  test('Keep my account deletes nothing', async () => {
    const phone = await openSettings();
    serveRoutes(phone, { 'DELETE /account': () => buildResponse(null, 204) });
    await deleteAccount('Keep my account');
    expect(await inspectPhone(phone)).toEqual(ALL_DATA);
  });

  test('without a network it says so and erases nothing', async () => {
    const phone = await openSettings();
    await deleteAccount();
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(await inspectPhone(phone)).toEqual(ALL_DATA);
  });
});

describe('Change password', () => {
  async function changePassword(response: Response, newPassword = 'new password') {
    const phone = await openSettings();
    serveRoutes(phone, { 'PUT /account/password': () => response });
    await press('Change password');
    await typeText('Current password', 'old password');
    await typeText('New password', newPassword);
    await press('Save password');
    return phone;
  }

  test('sends both passwords and returns to Settings', async () => {
    const phone = await changePassword(buildResponse(null, 204));
    expect(await readRequestBody(phone, '/account/password')).toEqual({
      currentPassword: 'old password',
      newPassword: 'new password',
    });
    expect(phone.getPathname()).toBe('/settings');
  });

  test('a wrong current password is shown at its field', async () => {
    await changePassword(buildErrorResponse(403, 'wrong_password'));
    expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  test('a short new password is refused', async () => {
    await changePassword(buildResponse(null, 204), 'short');
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('closing after typing asks first', async () => {
    await changePassword(buildErrorResponse(403, 'wrong_password'));
    await press('Close');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('an expired session leads to Sign in', async () => {
    const { getPathname } = await changePassword(buildErrorResponse(401, 'invalid_token'));
    expect(getPathname()).toBe('/sign-in');
  });
});
