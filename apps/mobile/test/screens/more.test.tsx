import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { createPhone } from '@/test/phone';
import { press, renderApp } from '@/test/renderApp';

test('a free user sees what is left of each limit', async () => {
  const phone = await createPhone();
  await phone.addRecord('ride', { horseId: await phone.addRecord('horse') });
  await renderApp(phone, '/more');
  const meters = await screen.findAllByText(/^\d+ of \d+ left$/);
  expect(meters.map((text) => text.props.children)).toEqual([
    '1 of 2 left',
    '14 of 15 left',
    '10 of 10 left',
  ]);
});

test('a Pro user sees when the plan ends, and no limits', async () => {
  await renderApp(await createPhone({ proExpiresAt: '2028-03-01T12:00:00Z' }), '/more');
  expect(screen.getByText('Pro plan until 1 Mar 2028')).toBeOnTheScreen();
  expect(screen.queryByText(/ left$/)).toBeNull();
});

test('a lapsed plan says when it ended and offers to renew', async () => {
  await renderApp(await createPhone({ proExpiresAt: '2027-04-01T12:00:00Z' }), '/more');
  expect(screen.getByText(/^Pro ended on 1 Apr\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Renew Pro' })).toBeOnTheScreen();
});

test.each([
  ['Go Pro', '/paywall'],
  [/^Assistant, .*, Pro$/, '/paywall'],
  ['Guides: See all', '/guides'],
  [/^Emergency Card/, '/emergency'],
  [/^Providers/, '/providers'],
  [/^Recent exports/, '/exports'],
  [/^Backup/, '/backup'],
  [/^Settings/, '/settings'],
])('on the free plan, %s opens %s', async (buttonName, expectedPathname) => {
  const { getPathname } = await renderApp(await createPhone(), '/more');
  await press(buttonName);
  expect(getPathname()).toBe(expectedPathname);
});

test('a Pro user opens the assistant', async () => {
  const { getPathname } = await renderApp(await createPhone({ proExpiresAt: PRO_EXPIRES_AT }), '/more');
  await press(/^Assistant/);
  expect(getPathname()).toBe('/assistant');
});
