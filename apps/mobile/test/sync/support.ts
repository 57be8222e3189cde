import { setTimeout as sleep } from 'node:timers/promises';

import type { AnyRecord } from '@hoofnote/domain/records';

import { TestAccount } from '../../../../scripts/testAccount';
import { Device } from './device';

export { DedicatedApi } from '../../../../scripts/dedicatedApi';
export { TestAccount };

export const HOUR_MS = 3_600_000;
export const EMPTY_OUTBOX = { unsyncedCount: 0, blockedIds: [] };
const WAIT_TIMEOUT_MS = 60_000;

/** Retries run only when a test advances the timers. The date stays real, since the API's is. */
export function freezeTimers() {
  beforeEach(
    () => void jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.clearAllTimers());
}

/** An account with one horse, and two phones that have synced it. */
export async function createSyncedPair(options: Parameters<typeof TestAccount.create>[0] = {}) {
  const account = await TestAccount.create(options);
  const horseId = await account.putRecord('horse');
  const [phone, otherPhone] = [await Device.create(account), await Device.create(account)];
  await syncInTurn(phone, otherPhone);
  return { account, horseId, phone, otherPhone };
}

export async function syncInTurn(...devices: Device[]) {
  for (const device of devices) await device.sync();
}

/** The API's live records by id, in the form in which a phone stores them. */
export async function getServerRecords(account: TestAccount): Promise<Record<string, AnyRecord>> {
  const { horses, rides, healthEvents, providers } = await account.pullAll();
  const entries = [...horses, ...rides, ...healthEvents, ...providers].flatMap((serverRecord) => {
    if (serverRecord.deleted) return [];
    const { deleted: _deleted, ...record } = serverRecord;
    const instants = Object.entries(record)
      .filter(([name]) => name.endsWith('At'))
      .map(([name, value]) => [name, new Date(value as string).toISOString()]);
    return [[record.id, { ...record, ...Object.fromEntries(instants) }]];
  });
  return Object.fromEntries(entries);
}

/** Asserts that `devices` hold exactly the API's records and have nothing to send. Returns those records. */
export async function expectConvergence(account: TestAccount, ...devices: Device[]) {
  const records = await getServerRecords(account);
  for (const device of devices) {
    expect(await device.getOutboxSummary()).toEqual(EMPTY_OUTBOX);
    expect(await device.getRecordsById()).toEqual(records);
  }
  return records;
}

export async function waitUntil(isDone: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline)
      throw new Error(`Still false after ${WAIT_TIMEOUT_MS} ms: ${isDone.toString()}`);
    await sleep(10);
  }
}
