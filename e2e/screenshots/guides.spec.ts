import { fillCredentials, getButton, getText, openTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { expect, SEEDED_FREE, SEEDED_PRO, test, TestAccount } from '../support/fixtures';

const LONG_NAME = 'Wolfeschlegelstein of Llanfairpwllgwyngy';

test('More and the guides', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_FREE);
  await openTab(page, 'More');
  await captureScreen(page, 'more-free');
  await pressButton(page, 'Guides: See all');
  await captureScreen(page, 'guides');
  await pressButton(page, /^Vaccination Guide/);
  await captureScreen(page, 'guide-vaccination');
  await pressButton(page, 'Back');
  await pressButton(page, /^Deworming Rotation/);
  await captureScreen(page, 'guide-deworming');
  await getButton(page, 'Sources').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guide-sources');
});

test('More with lapsed Pro', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await openTab(page, 'More');
  await captureScreen(page, 'more-pro');
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 400 * 24 * 60 * 60_000);
  await pressButton(page, 'Guides: See all');
  await pressButton(page, 'Back');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Renew Pro')).toBeVisible();
  await captureScreen(page, 'more-lapsed');
});

test('the Emergency Card', async ({ openDevice }) => {
  const page = await openDevice(SEEDED_PRO);
  await pressButton(page, 'Emergency');
  await expect(getButton(page, 'Call Valley Equine')).toBeVisible();
  await captureScreen(page, 'emergency');
  await getText(page, 'Gut sounds').scrollIntoViewIfNeeded();
  await captureScreen(page, 'emergency-vital-signs');
});

test('the Emergency Card without an account', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Emergency Card');
  await captureScreen(page, 'emergency-signed-out');
});

test('the Emergency Card as vets are added', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const page = await openDevice(account);
  await pressButton(page, 'Emergency');
  await captureScreen(page, 'emergency-no-vet');
  await account.putRecord('provider', { name: 'Hill Hospital' });
  await expect(getButton(page, 'Add your vet’s number')).toBeVisible();
  await captureScreen(page, 'emergency-no-number');
  await account.putRecord('horse', { name: LONG_NAME, medicalAlerts: 'Allergic to penicillin. Has PPID.' });
  await account.putRecord('provider', { name: LONG_NAME, phone: '+1 202 555 0199' });
  await expect(getButton(page, `Call ${LONG_NAME}`)).toBeVisible();
  await captureScreen(page, 'emergency-long-names');
  await pressButton(page, 'Call another vet');
  await captureScreen(page, 'emergency-other-vets');
});

test('the recovery screen', async ({ openDevice }) => {
  const account = await TestAccount.create();
  const horseId = await account.putRecord('horse');
  await account.putRecord('provider', { phone: '+1 202 555 0117' });
  await account.putRecord('healthEvent', { horseId, nextDueDate: '2199-01-01' });
  const page = await openDevice();
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('2199-01-01', 'corrupt') });
  });
  await fillCredentials(page, account);
  await pressButton(page, 'Sign in');
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');
  await pressButton(page, 'Emergency Card');
  await expect(getButton(page, 'Call Valley Equine')).toBeVisible();
  await captureScreen(page, 'recovery-emergency');
});
