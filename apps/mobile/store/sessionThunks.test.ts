import { buildUser } from '@hoofnote/domain/testing/factories';

import { readStoredSession } from '@/lib/session/storedSession';
import { createFakeServices } from '@/test/fakes/services';

import { createStore } from './createStore';
import { signOut, startSession } from './sessionThunks';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

async function startSignedOut() {
  const device = createFakeServices();
  const { dispatch } = createStore(device.services);
  await jest.advanceTimersByTimeAsync(0);
  const session = { token: 'token', user: buildUser(), serverTime: new Date().toISOString() };
  return { ...device, signIn: () => dispatch(startSession(session)), signOut: () => dispatch(signOut()) };
}

// expo-sqlite refuses to delete a database that has an open connection.
test.each([/CREATE TABLE/, /INTO app_state/])(
  'a sign-in that fails at %s leaves no connection open',
  async (failingStatements) => {
    const { disk, signIn } = await startSignedOut();
    disk.failingStatements = failingStatements;
    await expect(signIn()).rejects.toThrow('disk is full');
    expect(disk.openConnectionCount).toBe(0);
  },
);

test('Sign out removes the token even if the database cannot be deleted', async () => {
  const app = await startSignedOut();
  await app.signIn();
  await jest.advanceTimersByTimeAsync(0);
  app.services.deleteDatabase = () => Promise.reject(new Error('Database is locked.'));
  await expect(app.signOut()).rejects.toThrow('locked');
  expect(await readStoredSession(app.services.secureStore)).toBeNull();
});
