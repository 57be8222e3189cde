import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { createPhone } from '@/test/phone';
import { press, renderApp } from '@/test/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/card.png' }));

async function openRecap(proExpiresAt: string | null = PRO_EXPIRES_AT) {
  const phone = await createPhone({ proExpiresAt });
  const horseId = await phone.addRecord('horse');
  const archivedId = await phone.addRecord('horse', { name: 'Atlas', archiveReason: 'sold' });
  const rides = [
    { horseId, startedAt: '2026-01-01T00:00:00Z', discipline: 'Hack', durationMin: 30, rating: 6 },
    { horseId, startedAt: '2026-06-01T09:00:00Z', discipline: 'Dressage', durationMin: 90, rating: 7 },
    {
      horseId: archivedId,
      startedAt: '2026-12-31T23:59:00Z',
      discipline: 'Hack',
      durationMin: 30,
      rating: 9,
    },
    { horseId, startedAt: '2025-12-31T23:59:00Z', rating: 10 },
  ];
  for (const ride of rides) await phone.addRecord('ride', ride);
  await renderApp(phone, '/recap');
  return phone;
}

test('the card sums the latest year with rides, archived horses included', async () => {
  await openRecap();
  for (const label of ['Hours: 2.5', 'Top discipline: Hack', 'Best rating: 9 / 10', 'Horses: 2'])
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  expect(screen.getByText('3')).toBeOnTheScreen();
});

test('picking a year shows its card', async () => {
  await openRecap();
  await press('2025', 'radio');
  expect(screen.getByLabelText('Best rating: 10 / 10')).toBeOnTheScreen();
});

test('acceptance 12: a year with no rides says so', async () => {
  await openRecap();
  await press('2027', 'radio');
  expect(screen.getByText(/^No rides in \d{4}$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('Share sends the rendered card to the share sheet', async () => {
  const { services } = await openRecap();
  await press('Share');
  expect(services.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/card.png',
    fileName: 'year-in-the-saddle-2026.png',
    mimeType: 'image/png',
  });
});

test('a failed share shows an error', async () => {
  const { services } = await openRecap();
  services.shareFile.mockRejectedValue(new Error('No activity found'));
  await press('Share');
  expect(screen.getByText(/Couldn’t share the card/)).toBeOnTheScreen();
});

test('a lapsed account that opens the address sees a lock and no card', async () => {
  await openRecap('2027-03-01T00:00:00Z');
  expect(screen.getByRole('heading', { name: 'Part of Pro' })).toBeOnTheScreen();
  expect(screen.queryByText('Top discipline')).toBeNull();
});
