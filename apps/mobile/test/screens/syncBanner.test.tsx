import { buildRecord } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp } from '@/test/renderApp';
import { returnToApp, serveRoutes } from '@/test/sessions';
import {
  buildPageResponse,
  changeConnectivity,
  createPendingResponse,
  createSyncedPhone,
} from '@/test/syncServer';

const OFFLINE_TEXT = 'Offline. Changes are saved on this phone.';
const UNREACHABLE_TEXT = 'Can’t connect. Changes are saved on this phone.';

function queryBanner(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** The first page brings one horse and 40% of the history. The second is still on its way. */
async function startFirstSync() {
  const phone = await createPhone();
  const horses = [{ ...buildRecord('horse'), deleted: false }];
  const lastPage = createPendingResponse();
  const getPage = jest.fn(() => lastPage.promise);
  getPage.mockResolvedValueOnce(buildPageResponse(phone, { horses, hasMore: true, progress: 0.4 }));
  serveRoutes(phone, { 'GET /sync': getPage });
  const app = await renderApp(phone);
  return { ...app, finishSync: () => lastPage.deliver(buildPageResponse(phone)) };
}

test('the offline banner shows until the connection returns', async () => {
  const phone = await createSyncedPhone();
  serveRoutes(phone, { 'GET /sync': () => buildPageResponse(phone) });
  await renderApp(phone);
  await changeConnectivity(phone, false);
  expect(queryBanner(OFFLINE_TEXT)).toBeOnTheScreen();
  await changeConnectivity(phone, true);
  expect(queryBanner(OFFLINE_TEXT)).toBeNull();
});

test('an unreachable server is reported until a retry succeeds', async () => {
  const phone = await createSyncedPhone();
  serveRoutes(phone, { 'GET /sync': () => buildPageResponse(phone) });
  await renderApp(phone);
  serveRoutes(phone, {});
  await returnToApp(phone);
  expect(queryBanner(UNREACHABLE_TEXT)).toBeOnTheScreen();
  serveRoutes(phone, { 'GET /sync': () => buildPageResponse(phone) });
  await advanceTime(2_000);
  expect(queryBanner(UNREACHABLE_TEXT)).toBeNull();
});

test('only a slow sync shows a banner', async () => {
  const phone = await createSyncedPhone();
  serveRoutes(phone, { 'GET /sync': () => createPendingResponse().promise });
  await renderApp(phone);
  expect(queryBanner('Syncing…')).toBeNull();
  await advanceTime(2_000);
  expect(queryBanner('Syncing…')).toBeOnTheScreen();
});

test('a first sync shows its progress until the last page', async () => {
  const { finishSync } = await startFirstSync();
  expect(queryBanner('Getting your records: 40%')).toBeOnTheScreen();
  await finishSync();
  expect(queryBanner(/Getting your records/)).toBeNull();
});

test('a ride can be logged during a first sync', async () => {
  const { getPathname } = await startFirstSync();
  await press('Log ride');
  expect(getPathname()).toBe('/ride-form');
});

test('a full disk is reported, and the banner opens Backup', async () => {
  const phone = await createSyncedPhone();
  serveRoutes(phone, { 'GET /sync': () => buildPageResponse(phone) });
  await renderApp(phone);
  phone.disk.failingStatements = /INTO app_state/;
  await returnToApp(phone);
  await press('Can’t sync. This phone may be full.');
  expect(screen.getByText('Free some space on this phone.')).toBeOnTheScreen();
});
