import { getUser, saveSettings } from '@/lib/database/user';

import { createSyncedPair, EMPTY_OUTBOX, freezeTimers, syncInTurn } from './support';

freezeTimers();

test('settings changed offline on two phones are merged', async () => {
  const { phone, otherPhone } = await createSyncedPair();
  await saveSettings(phone.database, { reminderHour: 6 });
  await saveSettings(otherPhone.database, { currency: 'EUR' });
  await syncInTurn(phone, otherPhone, phone);
  for (const { database } of [phone, otherPhone]) {
    expect(await getUser(database)).toMatchObject({ reminderHour: 6, currency: 'EUR' });
  }
});

test('a page does not undo a setting that is still in the outbox', async () => {
  const { phone } = await createSyncedPair();
  phone.network.runDuringNext(/^GET/, async () => {
    await saveSettings(phone.database, { reminderHour: 6 });
    phone.network.isOnline = false;
  });
  await phone.sync();
  expect(await getUser(phone.database)).toMatchObject({ reminderHour: 6 });
});

test('a refused setting holds back no other', async () => {
  const { account, phone } = await createSyncedPair();
  await saveSettings(phone.database, { timeZone: 'Mars/Olympus', reminderHour: 6 });
  await phone.sync();
  expect((await account.pullAll()).user).toMatchObject({ reminderHour: 6 });
  expect((await phone.getOutboxSummary()).blockedIds).toEqual(['timeZone']);
});

test('discarding a refused setting restores the server’s value without a sync', async () => {
  const { account, phone } = await createSyncedPair();
  await saveSettings(phone.database, { timeZone: 'Mars/Olympus' });
  await phone.sync();
  await phone.discardWrites('setting', 'timeZone');
  expect(await getUser(phone.database)).toEqual(account.session.user);
  expect(await phone.getOutboxSummary()).toEqual(EMPTY_OUTBOX);
});
