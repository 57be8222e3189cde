import type { User } from '@hoofnote/domain/records';
import { PRO_EXPIRES_AT } from '@hoofnote/domain/testing/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listRides } from '@/lib/database/rides';
import { claimPurchase, listPendingPurchases } from '@/lib/purchases/pendingPurchases';
import type { Product, ProductId, Purchase } from '@/lib/services/billing';
import { eraseAccount, signOut } from '@/store/sessionThunks';
import { buildErrorResponse, buildResponse, routeRequests } from '@/test/fakes/responses';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';

const PRODUCTS: Product[] = [
  { id: 'pro_annual', price: 39.99, priceText: '$39.99' },
  { id: 'pro_monthly', price: 4.99, priceText: '$4.99' },
];
const PURCHASE: Purchase = { productId: 'pro_annual', receipt: 'receipt' };
const LAPSED_AT = '2027-03-01T12:00:00.000Z';

async function createPhoneWithStore(userFields: Partial<User> = {}) {
  const phone = await createPhone(userFields);
  const billing = {
    getProducts: jest.fn(async () => PRODUCTS),
    purchase: jest.fn(async (productId: ProductId): Promise<Purchase | null> => ({ ...PURCHASE, productId })),
    restore: jest.fn(async (): Promise<Purchase[]> => []),
  };
  const verifyReceipt = jest.fn(async (_request: Request) =>
    buildResponse({ ...phone.user, plan: 'pro', proExpiresAt: PRO_EXPIRES_AT }),
  );
  phone.services.billing = billing;
  phone.services.fetch.mockImplementation(routeRequests({ 'POST /entitlements/verify': verifyReceipt }));
  const listPending = () => listPendingPurchases(phone.services.secureStore, phone.user.id);
  return { ...phone, billing, verifyReceipt, listPending };
}

async function openPaywall(userFields: Partial<User> = {}) {
  const phone = await createPhoneWithStore(userFields);
  return { ...phone, ...(await renderApp(phone, '/paywall')) };
}

async function purchaseDuringOutage() {
  const app = await openPaywall();
  app.verifyReceipt.mockResolvedValueOnce(buildErrorResponse(503, 'service_unavailable'));
  await press('Purchase');
  return app;
}

test.each([
  ['horse', 'Room for every horse'],
  ['export', 'Export your records'],
  ['constructor', 'Hoofnote Pro'],
])('reason %s gives the heading "%s"', async (reason, name) => {
  await renderApp(await createPhoneWithStore(), `/paywall?reason=${reason}`);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('the annual plan is selected, and shows its saving', async () => {
  await openPaywall();
  expect(screen.getByRole('radio', { name: 'Annual, $39.99 a year, Save 33%' })).toBeChecked();
});

test('the selected plan is the one that is verified', async () => {
  const { verifyReceipt } = await openPaywall();
  await press(/^Monthly/, 'radio');
  await press('Purchase');
  expect(await verifyReceipt.mock.calls[0]?.[0].json()).toEqual({ ...PURCHASE, productId: 'pro_monthly' });
});

test('a double tap purchases once', async () => {
  const { billing } = await openPaywall();
  const button = screen.getByRole('button', { name: 'Purchase' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test('after a purchase, the form that reached the limit saves what was typed', async () => {
  const phone = await createPhoneWithStore();
  const horseId = await phone.addRecord('horse');
  for (let index = 0; index < 15; index++) await phone.addRecord('ride', { horseId });
  await renderApp(phone, '/ride-form');
  fireEvent(screen.getByLabelText('Rating'), 'valueChange', 7);
  await typeText('Training notes', 'Soft in the bridle');
  await press('Save ride');
  await press('Purchase');
  await press('Save ride');
  expect(await listRides(phone.database, { search: 'Soft in the bridle' })).toHaveLength(1);
});

test('Purchase is disabled while prices load', async () => {
  const phone = await createPhoneWithStore();
  phone.billing.getProducts.mockReturnValue(new Promise(() => {}));
  await renderApp(phone, '/paywall');
  expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
});

test('prices that failed to load can be loaded again', async () => {
  const phone = await createPhoneWithStore();
  phone.billing.getProducts.mockRejectedValueOnce(new Error('Store unavailable'));
  await renderApp(phone, '/paywall');
  await press('Try again');
  expect(screen.getByText('$39.99')).toBeOnTheScreen();
});

test('a cancelled purchase says that nothing was charged', async () => {
  (await openPaywall()).billing.purchase.mockResolvedValue(null);
  await press('Purchase');
  expect(screen.getByText(/You weren’t charged/)).toBeOnTheScreen();
});

test('a failed purchase shows an error', async () => {
  (await openPaywall()).billing.purchase.mockRejectedValue(new Error('Card declined'));
  await press('Purchase');
  expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
});

test('offline, Purchase is disabled until the phone reconnects', async () => {
  const { setOnline } = await openPaywall();
  act(() => setOnline(false));
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeDisabled();
  act(() => setOnline(true));
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Purchase' })).toBeEnabled();
});

test('a Pro account is offered no purchase', async () => {
  await openPaywall({ proExpiresAt: PRO_EXPIRES_AT });
  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

test('a lapsed account sees when Pro ended', async () => {
  await openPaywall({ proExpiresAt: LAPSED_AT });
  expect(screen.getByText(/ended on 1 March 2027/)).toBeOnTheScreen();
});

test('without a store, purchases are unavailable', async () => {
  await renderApp(await createPhone(), '/paywall');
  expect(screen.getByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore');
    expect(screen.getByText(/No purchase to restore/)).toBeOnTheScreen();
  });

  test('starts Pro and closes the Paywall', async () => {
    const { billing, getPathname } = await openPaywall();
    billing.restore.mockResolvedValue([PURCHASE]);
    await press('Restore');
    expect(getPathname()).toBe('/');
  });

  test('says when the purchase has expired', async () => {
    const { billing, verifyReceipt, user } = await openPaywall({ proExpiresAt: LAPSED_AT });
    billing.restore.mockResolvedValue([PURCHASE]);
    verifyReceipt.mockResolvedValue(buildResponse(user));
    await press('Restore');
    expect(screen.getByText(/has run out/)).toBeOnTheScreen();
  });

  test('says when the server knows the receipt from another account', async () => {
    const { billing, verifyReceipt } = await openPaywall();
    billing.restore.mockResolvedValue([PURCHASE]);
    verifyReceipt.mockResolvedValue(buildErrorResponse(409, 'receipt_in_use'));
    await press('Restore');
    expect(screen.getByText(/belongs to another Hoofnote account/)).toBeOnTheScreen();
  });
});

describe('an unverified purchase', () => {
  test('is stored before its request is answered', async () => {
    const { verifyReceipt, listPending } = await openPaywall();
    verifyReceipt.mockReturnValue(new Promise(() => {}));
    await press('Purchase');
    expect(await listPending()).toMatchObject([PURCHASE]);
  });

  test('cannot be paid for twice', async () => {
    await purchaseDuringOutage();
    expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();
  });

  test('is retried after a delay', async () => {
    const { getPathname } = await purchaseDuringOutage();
    await advanceTime(2_000);
    expect(getPathname()).toBe('/');
  });

  test.each(['setOnline', 'setForeground'] as const)('is retried at once on %s', async (event) => {
    const app = await purchaseDuringOutage();
    act(() => app[event](true));
    await advanceTime();
    expect(await app.listPending()).toEqual([]);
  });

  test('is retried when the app starts', async () => {
    const phone = await createPhoneWithStore();
    await claimPurchase(phone.services.secureStore, phone.user.id, PURCHASE);
    const { store } = await renderApp(phone);
    expect(store.getState().session.user?.proExpiresAt).toBe(PRO_EXPIRES_AT);
  });

  test('is kept after Sign out', async () => {
    const { store, listPending } = await purchaseDuringOutage();
    await act(() => store.dispatch(signOut()));
    expect(await listPending()).toHaveLength(1);
  });

  test('is released when its account is deleted', async () => {
    const { store, listPending } = await purchaseDuringOutage();
    await act(() => store.dispatch(eraseAccount({ reason: 'accountDeleted' })));
    await advanceTime();
    expect(await listPending()).toEqual([]);
  });

  test('is never sent by another account', async () => {
    const phone = await createPhoneWithStore();
    await claimPurchase(phone.services.secureStore, 'other-user-id', PURCHASE);
    phone.billing.restore.mockResolvedValue([PURCHASE]);
    await renderApp(phone, '/paywall');
    await press('Restore');
    expect(phone.verifyReceipt).not.toHaveBeenCalled();
  });

  test('is not retried once the server has refused it', async () => {
    const { verifyReceipt, listPending } = await openPaywall();
    verifyReceipt.mockResolvedValue(buildErrorResponse(422, 'invalid_receipt'));
    await press('Purchase');
    expect(screen.getByText(/couldn’t confirm that purchase/)).toBeOnTheScreen();
    expect(await listPending()).toEqual([]);
  });
});
