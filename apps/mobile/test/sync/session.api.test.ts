/** Sync through the real store, as the app runs it. */
import { randomUUID } from 'node:crypto';

import { buildFields } from '@hoofnote/domain/testing/factories';

import { listProviders } from '@/lib/database/providers';
import { readStoredSession, writeStoredSession } from '@/lib/session/storedSession';
import { subscribeToRevisions } from '@/lib/sync/socket';
import { closeAccount } from '@/store/accountResources';
import { signIn } from '@/store/authThunks';
import { type AppStore, createStore } from '@/store/createStore';
import { saveRecords, syncNow } from '@/store/recordThunks';

import { createPhone } from '../phone';
import { Network } from './network';
import { freezeTimers, getServerRecords, HOUR_MS, TestAccount, waitUntil } from './support';

freezeTimers();

async function createSignedInPhone() {
  const account = await TestAccount.create();
  const phone = await createPhone(account.session.user, account.session.token);
  const network = new Network();
  Object.assign(phone.services, { apiUrl: account.apiUrl, fetch: network.fetch });

  /** Resolves when the sync that follows the start has ended. */
  async function startApp() {
    const store = createStore(phone.services);
    await waitUntil(() => store.getState().session.status !== 'loading');
    await store.dispatch(syncNow());
    return store;
  }

  return { ...phone, account, network, startApp };
}

async function saveProvider(store: AppStore) {
  const id = randomUUID();
  await store.dispatch(
    saveRecords([{ action: 'create', type: 'provider', id, fields: buildFields('provider') }]),
  );
  return id;
}

async function expectUpload(account: TestAccount, id: string) {
  await waitUntil(async () => id in (await getServerRecords(account)));
  expect(await getServerRecords(account)).toHaveProperty(id);
}

test('a save starts a sync', async () => {
  const { account, startApp } = await createSignedInPhone();
  await expectUpload(account, await saveProvider(await startApp()));
});

test('a restart without network stays signed in, and uploads the outbox on reconnect', async () => {
  const { account, network, startApp, setOnline } = await createSignedInPhone();
  network.isOnline = false;
  const firstStore = await startApp();
  const providerId = await saveProvider(firstStore);
  await firstStore.dispatch(closeAccount({}));

  expect((await startApp()).getState().session.status).toBe('signedIn');
  network.isOnline = true;
  setOnline(true);
  await expectUpload(account, providerId);
});

test('a 401 shows Sign in, and the outbox uploads after signing in again', async () => {
  const { account, startApp } = await createSignedInPhone();
  const store = await startApp();
  await account.api.POST('/auth/logout');
  const providerId = await saveProvider(store);
  await waitUntil(() => store.getState().session.status === 'signedOut');
  expect(store.getState().session.signedOutDetails).toEqual({
    reason: 'sessionExpired',
    email: account.email,
  });

  const restartedStore = await startApp();
  await restartedStore.dispatch(signIn({ email: account.email, password: account.password }));
  await expectUpload(await account.signInAgain(), providerId);
});

test('another account that signs in after a 401 does not receive the first one’s outbox', async () => {
  const { account, startApp } = await createSignedInPhone();
  const store = await startApp();
  await account.api.POST('/auth/logout');
  await saveProvider(store);
  await waitUntil(() => store.getState().session.status === 'signedOut');

  const otherAccount = await TestAccount.create();
  await store.dispatch(signIn({ email: otherAccount.email, password: otherAccount.password }));
  await store.dispatch(syncNow());
  expect(await getServerRecords(otherAccount)).toEqual({});
});

test('a deleted account is erased from the phone', async () => {
  const { account, startApp, disk, services } = await createSignedInPhone();
  const store = await startApp();
  await account.api.DELETE('/account');
  await saveProvider(store);
  await waitUntil(async () => (await readStoredSession(services.secureStore)) === null);
  expect(store.getState().session.signedOutDetails).toEqual({ reason: 'accountDeleted' });
  expect(disk.databases.size).toBe(0);
});

test('a token older than a day is refreshed, and sync goes on with the new one', async () => {
  const { account, network, startApp, services } = await createSignedInPhone();
  const readToken = async () => (await readStoredSession(services.secureStore))!.token;
  const session = await readStoredSession(services.secureStore);
  await writeStoredSession(services.secureStore, { ...session!, refreshedAt: Date.now() - 25 * HOUR_MS });
  const store = await startApp();
  await waitUntil(async () => (await readToken()) !== account.session.token);

  const authorizations: unknown[] = [];
  network.interceptNext(/^PUT/, (send, { headers }) => {
    authorizations.push(headers.get('Authorization'));
    return send();
  });
  await expectUpload(account, await saveProvider(store));
  expect(authorizations).toEqual([`Bearer ${await readToken()}`]);
});

test('a refresh whose response is lost signs nobody out', async () => {
  const { account, network, startApp, services } = await createSignedInPhone();
  const session = await readStoredSession(services.secureStore);
  await writeStoredSession(services.secureStore, { ...session!, refreshedAt: 0 });
  network.loseNextResponse(/refresh/);
  const store = await startApp();
  await waitUntil(() => network.requests.includes('POST /auth/refresh'));
  await expectUpload(account, await saveProvider(store));
});

test('coming to the foreground pulls what changed meanwhile', async () => {
  const { account, database, startApp, setForeground } = await createSignedInPhone();
  await startApp();
  const id = await account.putRecord('provider');
  setForeground(true);
  await waitUntil(async () => (await listProviders(database)).length > 0);
  expect(await listProviders(database)).toMatchObject([{ id }]);
});

describe('the socket', () => {
  beforeEach(() => jest.useRealTimers());

  test('announces a write from another phone', async () => {
    const account = await TestAccount.create();
    const onChange = jest.fn();
    const disconnect = subscribeToRevisions(account.apiUrl, account.session.token, onChange);
    await waitUntil(() => onChange.mock.calls.length > 0);
    await account.putRecord('provider');
    await waitUntil(() => onChange.mock.calls.length > 1);
    disconnect();
    expect(onChange).toHaveBeenCalledTimes(2);
  });

  test('asks for a sync when the server refuses its token', async () => {
    const account = await TestAccount.create();
    await account.api.POST('/auth/logout');
    const onChange = jest.fn();
    const disconnect = subscribeToRevisions(account.apiUrl, account.session.token, onChange);
    await waitUntil(() => onChange.mock.calls.length > 0);
    disconnect();
    expect(onChange).toHaveBeenCalledTimes(1);
  });
});
