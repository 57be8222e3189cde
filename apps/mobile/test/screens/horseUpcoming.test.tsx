import { screen } from '@testing-library/react-native';

import { createPhoneWithHorse, openHorseDetail } from '@/test/horses';
import { press } from '@/test/renderApp';

const DATES = { date: '2027-04-01', nextDueDate: '2027-05-01' };

test('an upcoming row does not repeat the name of the horse', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addEvent({ type: 'farrier', ...DATES });
  await openHorseDetail(phone);
  await press('Upcoming', 'tab');
  expect(screen.getByRole('button', { name: /^Farrier, 1 May/ })).toBeOnTheScreen();
});

test('vaccines that are due on one day share an upcoming row', async () => {
  const phone = await createPhoneWithHorse();
  await phone.addEvent({ type: 'vaccination', vaccineName: 'Rabies', ...DATES });
  await phone.addEvent({ type: 'vaccination', vaccineName: 'Tetanus', ...DATES });
  await openHorseDetail(phone);
  await press('Upcoming', 'tab');
  expect(screen.getByRole('button', { name: /^2 vaccines, 1 May/ })).toBeOnTheScreen();
});
