import { randomUUID } from 'node:crypto';

import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { act, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { router } from 'expo-router';

import { ROUTES } from '@/constants/routes';
import { createFileServer } from '@/test/fakes/fileServer';
import { buildErrorResponse } from '@/test/fakes/responses';
import { createPhone, type Phone } from '@/test/phone';
import { advanceTime, press, renderApp } from '@/test/renderApp';

async function createBarn({ isPro = true, eventCount = 3, notes = 'All well' } = {}) {
  const phone = await createPhone({ proExpiresAt: isPro ? PRO_EXPIRES_AT : null });
  const server = createFileServer(phone.user);
  phone.services.fetch.mockImplementation(server.fetch);
  const horseId = await phone.addRecord('horse', { name: 'Éowyn' });
  for (let count = 0; count < eventCount; count += 1)
    await phone.addRecord('healthEvent', { horseId, notes });
  return { ...phone, server };
}

async function setConnection(phone: Awaited<ReturnType<typeof createBarn>>, isOnline: boolean) {
  phone.services.fetch.mockImplementation(
    isOnline ? phone.server.fetch : () => Promise.reject(new TypeError('Network request failed')),
  );
  act(() => phone.setOnline(isOnline));
  await advanceTime();
}

async function openRecentExports() {
  act(() => router.navigate(ROUTES.exports));
  await advanceTime();
}

function readSharedText({ services }: Phone) {
  return services.files.readText(services.shareFile.mock.lastCall![0].uri);
}

function addStoredExport({ server }: Awaited<ReturnType<typeof createBarn>>) {
  return server.addFile(
    randomUUID(),
    new Uint8Array(Buffer.from('"horse"')),
    'Atlas health records 2027-04-14.csv',
  );
}

describe('Export CSV', () => {
  test('acceptance 7: a free user gets the Paywall', async () => {
    const phone = await createBarn({ isPro: false });
    const app = await renderApp(phone, '/health');
    await press('Export CSV, Pro');
    expect(app.getPathname()).toBe('/paywall');
    expect(phone.services.shareFile).not.toHaveBeenCalled();
  });

  test('acceptance 8: 3 events give a header row and 3 data rows', async () => {
    const phone = await createBarn();
    await renderApp(phone, '/health');
    await press('Export CSV');
    const row = ['Éowyn', '2027-04-14', 'Farrier', '', '', '', '', 'All well'];
    expect(parse(await readSharedText(phone), { bom: true })).toEqual([
      ['horse', 'date', 'type', 'details', 'provider', 'cost', 'nextDueDate', 'notes'],
      row,
      row,
      row,
    ]);
  });

  test('the export follows the tab’s filter', async () => {
    const phone = await createBarn();
    await phone.addRecord('healthEvent', {
      horseId: await phone.addRecord('horse', { name: 'Atlas' }),
      type: 'vet',
    });
    await renderApp(phone, '/health');
    await press(/All types/);
    await press('Vet', 'radio');
    await press('Export CSV');
    expect(parse(await readSharedText(phone), { bom: true, columns: true })).toMatchObject([
      { horse: 'Atlas' },
    ]);
    expect(phone.services.shareFile.mock.lastCall![0].fileName).toBe('Hoofnote vet records 2027-04-14.csv');
  });

  test('an empty timeline shares no file', async () => {
    const phone = await createBarn({ eventCount: 0 });
    await renderApp(phone, '/health');
    await press('Export CSV');
    expect(screen.getByText('Log a health event first, then export.')).toBeOnTheScreen();
    expect(phone.services.shareFile).not.toHaveBeenCalled();
  });

  test('a full disk is reported', async () => {
    const phone = await createBarn();
    phone.services.files.writeFile.mockRejectedValue(new Error('No space left on device.'));
    await renderApp(phone, '/health');
    await press('Export CSV');
    expect(screen.getByText(/Check that it has free space/)).toBeOnTheScreen();
  });

  test('an export made offline is shared at once, and backed up on reconnect', async () => {
    const phone = await createBarn();
    await renderApp(phone, '/health');
    await setConnection(phone, false);
    await press('Export CSV');
    const sharedText = await readSharedText(phone);
    await setConnection(phone, true);
    const uploadedTexts = [...phone.server.filesById.values()].map(({ content }) =>
      Buffer.from(content).toString(),
    );
    expect(uploadedTexts).toEqual([sharedText]);
  });

  test('an export over 10 MB is shared, and said to have no backup', async () => {
    const phone = await createBarn({ eventCount: 360, notes: '馬'.repeat(10_000) });
    await renderApp(phone, '/health');
    await press('Export CSV');
    expect(phone.services.shareFile).toHaveBeenCalledTimes(1);
    expect(
      screen.getByText('This export is only on this phone, because it’s larger than 10 MB.'),
    ).toBeOnTheScreen();
    expect(phone.server.putFile).not.toHaveBeenCalled();
  });

  test('the next start deletes the phone’s copy of a backed-up export', async () => {
    const phone = await createBarn();
    const app = await renderApp(phone, '/health');
    await press('Export CSV');
    app.unmount();
    await renderApp(phone);
    expect([phone.server.filesById.size, phone.services.files.contentByPath.size]).toEqual([1, 0]);
  });
});

describe('Recent exports', () => {
  test('an export from another phone is downloaded and shared', async () => {
    const phone = await createBarn();
    addStoredExport(phone);
    await renderApp(phone, '/exports');
    await press(/^Atlas health records, Today, 10:00 · Kept until 14 May/);
    expect(await readSharedText(phone)).toBe('"horse"');
  });

  test('an empty list leads to Health', async () => {
    const app = await renderApp(await createBarn(), '/exports');
    await press('Go to Health');
    expect(app.getPathname()).toBe('/health');
  });

  test('offline, it lists the exports on the phone', async () => {
    const phone = await createBarn();
    await renderApp(phone, '/health');
    await setConnection(phone, false);
    await press('Export CSV');
    await openRecentExports();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Today · Waiting to back up')).toBeOnTheScreen();
  });

  test('a failed list can be tried again', async () => {
    const phone = await createBarn();
    addStoredExport(phone);
    phone.server.listFiles.mockResolvedValueOnce(buildErrorResponse(500, 'internal_error'));
    await renderApp(phone, '/exports');
    await press('Try again');
    expect(screen.getByText('Atlas health records')).toBeOnTheScreen();
  });

  test('a failed download is shown at its row', async () => {
    const phone = await createBarn();
    addStoredExport(phone);
    phone.server.getFile.mockRejectedValueOnce(new TypeError('Network request failed'));
    await renderApp(phone, '/exports');
    await press(/^Atlas health records/);
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  test('an export that expired meanwhile leaves the list', async () => {
    const phone = await createBarn();
    const { id } = addStoredExport(phone);
    await renderApp(phone, '/exports');
    phone.server.filesById.delete(id);
    await press(/^Atlas health records/);
    expect(screen.getByText(/has expired/)).toBeOnTheScreen();
    expect(screen.getByText('No recent exports')).toBeOnTheScreen();
  });

  async function openRefusedExport() {
    const phone = await createBarn();
    phone.server.putFile.mockResolvedValueOnce(buildErrorResponse(402, 'pro_required'));
    await renderApp(phone, '/health');
    await press('Export CSV');
    await openRecentExports();
    return phone;
  }

  test('a refused backup names its reason', async () => {
    await openRefusedExport();
    expect(
      screen.getByText('This export is only on this phone, because your Pro plan has ended.'),
    ).toBeOnTheScreen();
  });

  test('a refused backup can be tried again', async () => {
    await openRefusedExport();
    await press('Back up again');
    expect(screen.getByRole('heading', { name: 'Backed up' })).toBeOnTheScreen();
  });

  test('a refused export can be deleted', async () => {
    const phone = await openRefusedExport();
    await press('Delete export');
    expect(phone.services.files.contentByPath.size).toBe(0);
  });
});
