import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { createPhone } from '@/test/phone';
import { press, renderApp } from '@/test/renderApp';

async function openHorse(proExpiresAt: string | null) {
  const phone = await createPhone({ proExpiresAt });
  return { ...phone, ...(await renderApp(phone, `/horse?id=${await phone.addRecord('horse')}`)) };
}

test('a free user gets the Paywall', async () => {
  const { getPathname } = await openHorse(null);
  await press('Share health summary, Pro');
  expect(getPathname()).toBe('/paywall');
});

test('a Pro user shares a PDF without a connection', async () => {
  const { services } = await openHorse(PRO_EXPIRES_AT);
  await press('Share health summary');
  expect(services.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      fileName: 'Juniper health summary 2027-04-14.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test('a failed print is reported', async () => {
  const { services } = await openHorse(PRO_EXPIRES_AT);
  services.files.printPdf.mockRejectedValue(new Error('No space left on device.'));
  await press('Share health summary');
  expect(screen.getByText(/Check that it has free space/)).toBeOnTheScreen();
});
