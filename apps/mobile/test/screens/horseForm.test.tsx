import { screen } from '@testing-library/react-native';

import { listHorses } from '@/lib/database/horses';
import { TEST_LOCALE } from '@/test/fakes/services';
import { createPhoneWithHorse, openHorseForm } from '@/test/horses';
import { createPhone, type Phone } from '@/test/phone';
import { press, renderApp, selectOption, typeText } from '@/test/renderApp';

async function startNewHorse(phone: Phone) {
  await renderApp(phone, '/horses');
  await press('Add horse');
  await typeText('Name', 'Atlas');
}

test('every field is saved', async () => {
  const phone = await createPhone();
  await startNewHorse(phone);
  await selectOption('Breed', 'Type your own…');
  await selectOption('Color', 'Bay');
  await press('More details');
  await press('Gelding', 'radio');
  const textByLabel = {
    Breed: 'Criollo',
    Height: '14.3',
    Weight: '420',
    'Birth year': '2019',
    Feed: 'Hay',
    Tack: 'Snaffle',
    Ownership: 'Leased',
    'Allergies or conditions': 'Sweet itch',
    'Registered name': 'Atlas II',
    Microchip: '056098100012345',
    'Passport number': 'P-1',
    Insurer: 'Mutual',
  };
  for (const [label, text] of Object.entries(textByLabel)) await typeText(label, text);
  await press('Save horse');
  expect(await listHorses(phone.database)).toMatchObject([
    {
      name: 'Atlas',
      breed: 'Criollo',
      color: 'Bay',
      heightHands: 14.3,
      weightKg: 420,
      birthYear: 2019,
      feed: 'Hay',
      tack: 'Snaffle',
      ownership: 'Leased',
      sex: 'gelding',
      medicalAlerts: 'Sweet itch',
      registeredName: 'Atlas II',
      microchip: '056098100012345',
      passportNumber: 'P-1',
      insurer: 'Mutual',
    },
  ]);
});

test('15.5 hands gets a message, and the form keeps what was typed', async () => {
  await startNewHorse(await createPhone());
  await typeText('Height', '15.5');
  await press('Save horse');
  expect(screen.getByText(/heights end in .0, .1, .2 or .3/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Atlas')).toBeOnTheScreen();
});

test('an error behind More details opens it', async () => {
  await startNewHorse(await createPhone());
  await press('More details');
  await typeText('Insurer', 'a'.repeat(101));
  await press('More details');
  await press('Save horse');
  expect(screen.getByText(/Use 100 characters or fewer/)).toBeOnTheScreen();
});

test('numbers are read in German notation on a German phone', async () => {
  const phone = await createPhone();
  phone.services.getLocale.mockReturnValue({ ...TEST_LOCALE, languageTag: 'de-DE', decimalSeparator: ',' });
  await startNewHorse(phone);
  await typeText('Height', '17,2');
  await typeText('Weight', '1.020,5');
  await press('Save horse');
  expect(await listHorses(phone.database)).toMatchObject([{ heightHands: 17.2, weightKg: 1020.5 }]);
});

test('a weight in pounds that was not edited never changes', async () => {
  const phone = await createPhoneWithHorse({ weightKg: 500.3 }, { units: 'imperial' });
  await openHorseForm(phone);
  expect(screen.getByDisplayValue('1103')).toBeOnTheScreen();
  await typeText('Feed', 'Hay');
  await press('Save horse');
  expect(await listHorses(phone.database)).toMatchObject([{ feed: 'Hay', weightKg: 500.3 }]);
});

test('an unchanged form closes without a write', async () => {
  const phone = await createPhoneWithHorse({ heightHands: 15.2, sex: 'mare' });
  const { getPathname } = await openHorseForm(phone);
  await press('Save horse');
  expect(getPathname()).toBe('/horse');
  expect(await phone.database.query('SELECT * FROM outbox')).toEqual([]);
});

test('after Pro lapses, a horse above the limit stays editable', async () => {
  const phone = await createPhoneWithHorse({}, { proExpiresAt: '2027-01-01T00:00:00.000Z' });
  for (const name of ['Atlas', 'Pippin']) await phone.addRecord('horse', { name });
  await openHorseForm(phone);
  await typeText('Name', 'June');
  await press('Save horse');
  expect(screen.getByRole('heading', { name: 'June' })).toBeOnTheScreen();
});

test('once a weight check exists, the weight field opens Log weight', async () => {
  const phone = await createPhoneWithHorse({ weightKg: 500 });
  await phone.addEvent({ type: 'weight', weightKg: 565 });
  await openHorseForm(phone);
  await press('Weight: 565 kg');
  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
});
