import { createSyncedPair, DedicatedApi, expectConvergence, freezeTimers, waitUntil } from './support';

const RIDE_COUNT = 5;

let api: DedicatedApi;
beforeAll(async () => void (api = await DedicatedApi.create()));
afterAll(() => api.destroy());
freezeTimers();

/** Holds the insert of a ride rated 3 open, so that the API can be killed inside that transaction. */
const CREATE_DELAY_TRIGGER = `
  CREATE FUNCTION delay_insert() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(3); RETURN NEW; END';
  CREATE TRIGGER delay_insert AFTER INSERT ON rides FOR EACH ROW WHEN (NEW.rating = 3) EXECUTE FUNCTION delay_insert()`;
const SELECT_DELAYED_INSERTS = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`;

test('after the API is killed in the middle of a write, the phone says so and then recovers by itself', async () => {
  const { account, horseId, phone } = await createSyncedPair({ apiUrl: api.url });
  for (let rating = 1; rating <= RIDE_COUNT; rating++) await phone.createRecord('ride', { horseId, rating });
  await api.runSql(CREATE_DELAY_TRIGGER);

  const run = phone.sync();
  await waitUntil(async () => (await api.runSql(SELECT_DELAYED_INSERTS)) !== '');
  await api.kill();
  await run;
  expect(phone.phase).toBe('unreachable');
  expect(await phone.getOutboxSummary()).toEqual({ unsyncedCount: 3, blockedIds: [] });

  await api.runSql('DROP FUNCTION delay_insert CASCADE');
  await api.start();
  jest.advanceTimersToNextTimer();
  await waitUntil(() => phone.phase === 'idle');
  await expectConvergence(account, phone);
  expect(await phone.listRecords('ride')).toHaveLength(RIDE_COUNT);
});
