import { join } from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/lib/services/services';
import { createStore } from '@/store/createStore';

import { FakeDatePicker } from './fakes/FakeDatePicker';

/** Lets pending database reads, renders and timers of up to `durationMs` finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React renders when `act` ends, and what it mounts then starts reads of its own.
  for (let round = 0; round < 2; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Starts the whole app at `url`. Timers are fake, so set the date first with `jest.setSystemTime`. */
export async function renderApp(phone: { services: Services }, url = '/') {
  const services = { ...phone.services, datePicker: { isDialog: true, Picker: FakeDatePicker } };
  const store = createStore(services);
  await jest.advanceTimersByTimeAsync(0);
  const view = renderRouter(join(__dirname, '../app'), {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders store={store} services={services}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  return { store, getPathname: () => view.getPathname(), unmount: () => view.unmount() };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1)!, text);
  await advanceTime();
}

/** Opens the dropdown `fieldLabel` and picks `optionLabel`. */
export async function selectOption(fieldLabel: string, optionLabel: string) {
  await press(new RegExp(`^${fieldLabel}: `));
  fireEvent.press(await screen.findByLabelText(optionLabel, { includeHiddenElements: true }));
  await advanceTime();
}

/** Presses the button `name`, and confirms `date` (local ISO) in the picker that it opens. */
export async function pickDate(name: string | RegExp, date: string) {
  await press(name);
  await typeText('Date picker', date);
}
