import type { Device } from './device';
import { createSyncedPair, expectConvergence, freezeTimers, waitUntil } from './support';

freezeTimers();
afterEach(() => jest.restoreAllMocks());

/** Runs the scheduled retry to its end, and returns how long it had been delayed. */
async function runRetry(phone: Device) {
  const startTime = performance.now();
  jest.advanceTimersToNextTimer();
  const delayMs = performance.now() - startTime;
  await waitUntil(() => phone.phase !== 'syncing');
  return delayMs;
}

async function createOfflinePhone(randomValue: number) {
  const pair = await createSyncedPair();
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  pair.phone.network.isOnline = false;
  await pair.phone.createRecord('provider');
  await pair.phone.sync();
  return pair;
}

test.each([
  ['longest', 1, [2, 4, 8, 16, 32, 64, 120, 120]],
  ['shortest', 0, [1, 2, 4, 8, 16, 32, 60, 60]],
])('with the %s jitter, the delay doubles up to its cap', async (_name, randomValue, expectedSeconds) => {
  const { phone } = await createOfflinePhone(randomValue);
  for (const seconds of expectedSeconds) expect(await runRetry(phone)).toBe(seconds * 1_000);
});

test('a retry uploads the outbox without any other trigger', async () => {
  const { account, phone } = await createOfflinePhone(1);
  phone.network.isOnline = true;
  await runRetry(phone);
  expect(Object.keys(await expectConvergence(account, phone))).toHaveLength(2);
});

test('a success resets the delay', async () => {
  const { phone } = await createOfflinePhone(1);
  await runRetry(phone);
  phone.network.isOnline = true;
  await runRetry(phone);
  phone.network.isOnline = false;
  await phone.sync();
  expect(await runRetry(phone)).toBe(2_000);
});

test('a sync requested during a failing request does not wait for the backoff', async () => {
  const { account, phone } = await createSyncedPair();
  await phone.createRecord('provider');
  phone.network.interceptNext(/^PUT/, () => {
    void phone.sync();
    throw new TypeError('Network request failed');
  });
  await phone.sync();
  await expectConvergence(account, phone);
});

test('a request that gets no response times out', async () => {
  const { phone } = await createSyncedPair();
  await phone.createRecord('provider');
  phone.network.interceptNext(/^PUT/, (send) => {
    jest.advanceTimersByTime(20_000);
    return send();
  });
  await phone.sync();
  expect(phone.phase).toBe('unreachable');
});

test('a stopped engine schedules no retry', async () => {
  const { phone } = await createOfflinePhone(1);
  await phone.stop();
  expect(jest.getTimerCount()).toBe(0);
});
