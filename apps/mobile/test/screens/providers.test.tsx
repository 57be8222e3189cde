import { screen } from '@testing-library/react-native';

import { listHealthEvents } from '@/lib/database/healthEvents';
import { createPhone } from '@/test/phone';
import { press, renderApp, typeText } from '@/test/renderApp';

async function openProviders() {
  const phone = await createPhone();
  const providerId = await phone.addRecord('provider', {
    phone: '+1 202 555 0117',
    email: 'office&co@example.com',
  });
  await phone.addRecord('provider', { name: 'Oakridge Forge', role: 'farrier' });
  await phone.addRecord('healthEvent', { horseId: await phone.addRecord('horse'), type: 'vet', providerId });
  await renderApp(phone, '/providers');
  return phone;
}

test('providers are grouped by role', async () => {
  await openProviders();
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Providers',
    'Vet',
    'Farrier',
  ]);
});

test('a provider’s screen lists the linked events', async () => {
  await openProviders();
  await press(/^Valley Equine/);
  expect(screen.getByText('Vet · Juniper')).toBeOnTheScreen();
});

test.each([
  [/^Call, /, 'tel:+12025550117'],
  [/^Email, /, 'mailto:office%26co@example.com'],
])('%s opens %s', async (name, expectedUrl) => {
  const { services } = await openProviders();
  await press(/^Valley Equine/);
  await press(name);
  expect(services.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a call that cannot start shows the number', async () => {
  const { services } = await openProviders();
  services.openUrl.mockRejectedValue(new Error('No dialer'));
  await press('Call Valley Equine');
  expect(screen.getByText('Couldn’t start the call. Dial +1 202 555 0117.')).toBeOnTheScreen();
});

test('an invalid email gets a message at the field', async () => {
  await openProviders();
  await press('Add provider');
  await typeText('Name', 'Highfield');
  await typeText('Email', 'lessons at example');
  await press('Save provider');
  expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
});

test('deleting a provider leaves its events', async () => {
  const { database } = await openProviders();
  await press(/^Valley Equine/);
  await press('Edit provider');
  await press('Delete provider');
  await press('Delete');
  expect(await listHealthEvents(database, {})).toMatchObject([{ type: 'vet', providerName: null }]);
});
