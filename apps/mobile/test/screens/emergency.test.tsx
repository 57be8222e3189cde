import { findGuide } from '@hoofnote/guides/guides';
import { act, screen } from '@testing-library/react-native';

import { expireSession, signOut } from '@/store/sessionThunks';
import { createFakeServices, TEST_LOCALE } from '@/test/fakes/services';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';

const VET = { name: 'Valley Equine', phone: '+1 202 555 0117' };
const REFERRAL_VET = { name: 'Hill Hospital', phone: '+1 202 555 0199' };

function getFirstSectionHeading() {
  return screen.getAllByRole('heading')[1];
}

/** The referral vet was added last, and the other one was used last. */
async function createPhoneWithTwoVets() {
  const phone = await createPhone();
  const horseId = await phone.addRecord('horse');
  const vetId = await phone.addRecord('provider', VET);
  jest.advanceTimersByTime(1000);
  const referralVetId = await phone.addRecord('provider', REFERRAL_VET);
  await phone.addRecord('healthEvent', { horseId, providerId: vetId, date: '2027-03-01' });
  await phone.addRecord('healthEvent', { horseId, providerId: referralVetId, date: '2026-03-01' });
  return phone;
}

test('acceptance 5: offline, the card opens from Guides with colic, choke, laminitis and wounds', async () => {
  const phone = await createPhone();
  await renderApp(phone, '/guides');
  act(() => phone.setOnline(false));
  await press(/^Emergency Card/);
  for (const name of ['Colic', 'Choke', 'Laminitis', /^Wounds/]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('every emergency shows its signs, what to do and what to avoid, above the disclaimer', async () => {
  await renderApp(await createPhone(), '/emergency');
  const { sections, disclaimer, sources } = findGuide('emergency', 'metric')!;
  const expectedTexts = sections.flatMap(({ body, doNow = [], avoid = [] }) => [body, ...doNow, ...avoid]);
  const shownTexts = screen.getAllByText(/./).map((text) => text.props.children);
  expect(shownTexts).toEqual(expect.arrayContaining([...expectedTexts, disclaimer, ...sources]));
});

test('the vet is called in two taps from the Dashboard', async () => {
  const phone = await createPhone();
  await phone.addRecord('provider', VET);
  await renderApp(phone);
  await press('Emergency');
  await press('Call Valley Equine');
  expect(phone.services.openUrl).toHaveBeenCalledWith('tel:+12025550117');
});

test('the button calls the most recently used vet', async () => {
  await renderApp(await createPhoneWithTwoVets(), '/emergency');
  expect(screen.getByRole('button', { name: 'Call Valley Equine' })).toBeOnTheScreen();
});

test('the other vets can be called too', async () => {
  const phone = await createPhoneWithTwoVets();
  await renderApp(phone, '/emergency');
  await press('Call another vet');
  await press(/^Hill Hospital/);
  expect(phone.services.openUrl).toHaveBeenCalledWith('tel:+12025550199');
});

test('a vet with a number comes before a more recent one without', async () => {
  const phone = await createPhone();
  await phone.addRecord('provider', REFERRAL_VET);
  const providerId = await phone.addRecord('provider', { phone: null });
  await phone.addRecord('healthEvent', { horseId: await phone.addRecord('horse'), providerId });
  await renderApp(phone, '/emergency');
  expect(screen.getByRole('button', { name: 'Call Hill Hospital' })).toBeOnTheScreen();
});

test('with only a farrier, the button adds a vet and then calls it', async () => {
  const phone = await createPhone();
  await phone.addRecord('provider', { ...VET, role: 'farrier' });
  await renderApp(phone);
  await press('Emergency');
  await press('Add your vet');
  await typeText('Name', REFERRAL_VET.name);
  await typeText('Phone', REFERRAL_VET.phone);
  await press(/^Save/);
  expect(screen.getByRole('button', { name: 'Call Hill Hospital' })).toBeOnTheScreen();
});

test('the button adds the number that a vet lacks', async () => {
  const phone = await createPhone();
  await phone.addRecord('provider', { phone: null });
  await renderApp(phone);
  await press('Emergency');
  await press('Add your vet’s number');
  await typeText('Phone', VET.phone);
  await press(/^Save/);
  expect(screen.getByRole('button', { name: 'Call Valley Equine' })).toBeOnTheScreen();
});

test('a failed read of the vets can be retried', async () => {
  const phone = await createPhone();
  await phone.addRecord('provider', VET);
  phone.disk.failingStatements = /FROM providers/;
  await renderApp(phone, '/emergency');
  phone.disk.failingStatements = null;
  await press('Try again');
  expect(screen.getByRole('button', { name: 'Call Valley Equine' })).toBeOnTheScreen();
});

test('allergies are shown for active horses only', async () => {
  const phone = await createPhone();
  await phone.addRecord('horse', { medicalAlerts: 'Allergic to penicillin' });
  await phone.addRecord('horse', { medicalAlerts: 'Allergic to sulfa', archiveReason: 'sold' });
  await renderApp(phone, '/emergency');
  expect(screen.getByText(/^Allergic to/)).toHaveTextContent('Allergic to penicillin');
});

test('vital signs are in the user’s units', async () => {
  await renderApp(await createPhone({ units: 'imperial' }), '/emergency');
  expect(screen.getByText('99–101.5 °F')).toBeOnTheScreen();
});

test('sectionId opens that emergency', async () => {
  await renderApp(await createPhone(), '/emergency?sectionId=emergency-snakebite');
  expect(getFirstSectionHeading()).toHaveTextContent('Snakebite');
});

test('an unknown sectionId opens the first emergency', async () => {
  await renderApp(await createPhone(), '/emergency?sectionId=unknown');
  expect(getFirstSectionHeading()).toHaveTextContent('Colic');
});

test('a chip opens its emergency', async () => {
  await renderApp(await createPhone(), '/emergency');
  await press('Choke', 'radio');
  expect(getFirstSectionHeading()).toHaveTextContent('Choke');
});

describe('signed out', () => {
  test('the card opens from Sign in, in the locale’s units', async () => {
    const phone = createFakeServices();
    phone.services.getLocale.mockReturnValue({ ...TEST_LOCALE, units: 'imperial' });
    await renderApp(phone);
    await press('Emergency Card');
    expect(screen.getByText('99–101.5 °F')).toBeOnTheScreen();
  });

  test('Back leads to Sign in, also when a link opened the card', async () => {
    const { getPathname } = await renderApp(createFakeServices(), '/emergency');
    await press('Back');
    expect(getPathname()).toBe('/sign-in');
  });

  test.each([signOut, expireSession])('after %p, nothing of the account is shown', async (endSession) => {
    const phone = await createPhone({ units: 'imperial' });
    await phone.addRecord('provider', VET);
    await phone.addRecord('horse', { medicalAlerts: 'Allergic to penicillin' });
    const { store } = await renderApp(phone);
    await press('Emergency');
    await act(() => store.dispatch(endSession()));
    await advanceTime();
    expect(screen.getByText('37.2–38.6 °C')).toBeOnTheScreen();
    expect(screen.queryByText(/Valley Equine|Allergic to penicillin/)).toBeNull();
  });
});
