/** SYNC_SEED_COUNT sets how many seeds run, and SYNC_FIRST_SEED the first of them. */
import type { AnyRecord } from '@hoofnote/domain/records';
import fc from 'fast-check';

import { Device } from './device';
import { type Choose, getLabel, Simulation, type Write } from './simulation';
import { DedicatedApi, expectConvergence, freezeTimers, syncInTurn, TestAccount } from './support';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 12);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);
const STEP_COUNT = 80;
const MAX_CHOICE_COUNT = STEP_COUNT * 20;

let api: DedicatedApi;
beforeAll(async () => void (api = await DedicatedApi.create()));
afterAll(() => api.destroy());
freezeTimers();

function createChooser(seed: number): Choose {
  const numbers = fc.sample(fc.nat(), { seed, numRuns: MAX_CHOICE_COUNT, unbiased: true });
  return (options) => options[numbers.pop()! % options.length]!;
}

/** Ends the faults, and takes the way out of every refusal: an upgrade, and otherwise Discard. */
async function settleDevices(account: TestAccount, simulation: Simulation, devices: Device[]) {
  await account.purchasePro();
  for (const device of devices) {
    Object.assign(device.network, { isOnline: true, pageSize: 1_000 });
    device.network.clearInterceptors();
    await device.sync();
    while ((await device.listRefusedWrites()).length > 0) {
      await simulation.discardRefusedWrite(device);
      await device.sync();
    }
  }
  await syncInTurn(...devices.slice(0, -1));
}

/** The saves that are missing from `records` without a later save or a delete to explain it. */
function findLostWrites(
  { writes, deletedIds }: Simulation,
  devices: Device[],
  records: Record<string, AnyRecord>,
) {
  const deliveredRecords = devices.flatMap((device) => device.network.deliveredBodies as AnyRecord[]);

  function isBasedOn(write: Write | undefined, label: string): boolean {
    if (!write?.baseLabel) return false;
    return write.baseLabel === label || isBasedOn(writes[parseInt(write.baseLabel)], label);
  }

  function isAccountedFor(write: Write): boolean {
    if (write.isDiscarded || writes.some((later) => later.baseLabel === write.label)) return true;
    const record = records[write.id];
    if (!record) {
      const horseIds = writes.filter(({ id }) => id === write.id).map(({ horseId }) => horseId);
      return [write.id, ...horseIds].some((id) => id && deletedIds.has(id));
    }
    if (getLabel(record) === write.label) return true;
    const delivered = deliveredRecords.find((candidate) => getLabel(candidate) === write.label);
    return !!delivered && delivered.updatedAt <= record.updatedAt && !isBasedOn(write, getLabel(record));
  }

  return writes
    .filter((write) => !isAccountedFor(write))
    .map((write) => ({ ...write, label: parseInt(write.label) }));
}

test.each(SEEDS)('three phones converge without an orphan or a lost edit: seed %i', async (seed) => {
  const choose = createChooser(seed);
  const account = await TestAccount.create({ apiUrl: api.url });
  const devices = await Promise.all([1, 2, 3].map(() => Device.create(account)));
  const simulation = new Simulation(api, account, choose);
  for (const type of ['horse', 'ride', 'healthEvent'] as const)
    await simulation.createRecord(devices[0]!, type);
  await syncInTurn(...devices);

  // A phone tends to take several steps in a row, as a user does.
  let device = choose(devices);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    device = choose([device, device, ...devices]);
    await simulation.runStep(device);
  }
  await settleDevices(account, simulation, devices);

  const records = await expectConvergence(account, ...devices);
  expect(Object.values(records).filter((record) => 'horseId' in record && !records[record.horseId])).toEqual(
    [],
  );
  expect([...simulation.deletedIds].filter((id) => records[id])).toEqual([]);
  expect(findLostWrites(simulation, devices, records)).toEqual([]);
  for (const { disk } of devices) disk.deleteDatabases();
});
