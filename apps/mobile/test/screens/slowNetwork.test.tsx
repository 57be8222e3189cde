import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { act, screen } from '@testing-library/react-native';

import { goBack } from '@/hooks/goBack';
import { createPhoneWithHorse } from '@/test/horses';
import { press, renderApp } from '@/test/renderApp';

const waitForever = () => new Promise<never>(() => {});

test.each(['/assistant', '/exports', '/paywall'])(
  'a save shows while the request of %s is unanswered',
  async (url) => {
    const phone = await createPhoneWithHorse({}, { proExpiresAt: PRO_EXPIRES_AT });
    phone.services.fetch.mockImplementation(waitForever);
    phone.services.billing = { getProducts: waitForever, purchase: waitForever, restore: waitForever };
    await renderApp(phone, url);
    act(goBack);
    await press('Log health event');
    await press('Save event');
    expect(screen.getByRole('button', { name: /^Farrier · Juniper, 26 May/ })).toBeOnTheScreen();
  },
);
