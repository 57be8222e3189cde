import { buildUser } from '@hoofnote/domain/testing/factories';
import { screen } from '@testing-library/react-native';

import { PROVIDER_RETRY_DELAY_MS } from '@/hooks/usePlatformSignIn';
import { buildErrorResponse, buildResponse } from '@/test/fakes/responses';
import { createFakeServices, TEST_LOCALE } from '@/test/fakes/services';
import { createPhone } from '@/test/phone';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';
import {
  buildSessionResponse,
  readRequestBody,
  refuseSession,
  serveRoutes,
  signInAs,
  submitCredentials,
} from '@/test/sessions';

type Routes = Parameters<typeof serveRoutes>[1];

const issueSession = () => buildSessionResponse(buildUser());

async function openSignIn(routes: Routes = {}) {
  const device = createFakeServices();
  serveRoutes(device, routes);
  return { ...device, ...(await renderApp(device)) };
}

describe('Sign in', () => {
  test('opens the Dashboard', async () => {
    const { getPathname } = await openSignIn({ 'POST /auth/login': issueSession });
    await submitCredentials('Sign in');
    expect(getPathname()).toBe('/');
  });

  test.each([
    ['a wrong password', 401, 'invalid_credentials', 'That email and password don’t match.'],
    ['too many attempts', 429, 'rate_limited', 'Too many tries. Wait a while, then try again.'],
  ])('explains %s', async (_name, status, code, message) => {
    await openSignIn({ 'POST /auth/login': () => buildErrorResponse(status, code) });
    await submitCredentials('Sign in');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('explains a missing network', async () => {
    await openSignIn();
    await submitCredentials('Sign in');
    expect(screen.getByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
  });

  test('trims the email and leaves the password as typed', async () => {
    const device = await openSignIn();
    await submitCredentials('Sign in', ' rider@example.com ', ' two words ');
    expect(await readRequestBody(device, '/auth/login')).toEqual({
      email: 'rider@example.com',
      password: ' two words ',
    });
  });
});

describe('an expired session', () => {
  async function expireSession() {
    const phone = await createPhone();
    await phone.addRecord('healthEvent', {
      horseId: await phone.addRecord('horse'),
      nextDueDate: '2027-04-25',
    });
    await renderApp(phone);
    await refuseSession(phone, 'invalid_token');
    return phone;
  }

  test('shows Sign in with the reason and the email', async () => {
    await expireSession();
    expect(screen.getByText(/^Please sign in again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('rider@example.com');
  });

  test('keeps the records for the next sign-in', async () => {
    const phone = await expireSession();
    await signInAs(phone, phone.user);
    expect(screen.getByText('Farrier · Juniper')).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  test('takes units, currency and time zone from the phone', async () => {
    const device = await openSignIn({ 'POST /auth/signup': issueSession });
    const settings = { units: 'imperial', currency: 'CAD', timeZone: 'America/Toronto' } as const;
    device.services.getLocale.mockReturnValue({ ...TEST_LOCALE, ...settings });
    await press('New here? Create an account');
    await submitCredentials('Create account');
    expect(await readRequestBody(device, '/auth/signup')).toMatchObject(settings);
  });

  test('explains an email in use', async () => {
    await openSignIn({ 'POST /auth/signup': () => buildErrorResponse(409, 'email_in_use') });
    await press('New here? Create an account');
    await submitCredentials('Create account');
    expect(screen.getByText('This email already has an account. Sign in instead.')).toBeOnTheScreen();
  });
});

describe('platform sign-in', () => {
  const provider = {
    id: 'apple',
    name: 'Apple',
    clientId: 'client',
    authorizationEndpoint: 'http://127.0.0.1/authorize',
  };
  const providerRoute = { 'GET /auth/providers': () => buildResponse([provider]) };
  const proof = { idToken: 'id-token', nonce: 'verifier' };

  test('shows no button when no provider is configured', async () => {
    await openSignIn({ 'GET /auth/providers': () => buildResponse([]) });
    expect(screen.queryByRole('button', { name: /^Continue with/ })).toBeNull();
  });

  test('the form does not wait for the list of providers', async () => {
    await openSignIn({ 'GET /auth/providers': () => new Promise(() => undefined) });
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('the button appears once the server can be reached', async () => {
    const device = await openSignIn();
    serveRoutes(device, providerRoute);
    await advanceTime(PROVIDER_RETRY_DELAY_MS + 100);
    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
  });

  test('exchanges the ID token for a session', async () => {
    const device = await openSignIn({ ...providerRoute, 'POST /auth/platform': issueSession });
    device.services.promptPlatformSignIn.mockResolvedValue(proof);
    await press('Continue with Apple');
    expect(await readRequestBody(device, '/auth/platform')).toMatchObject({
      identityProvider: 'apple',
      ...proof,
    });
    expect(device.getPathname()).toBe('/');
  });

  test('cancelling shows no error', async () => {
    const { services } = await openSignIn(providerRoute);
    services.promptPlatformSignIn.mockResolvedValue(null);
    await press('Continue with Apple');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [409, 'email_in_use', /^That email already has an account/],
    [401, 'invalid_credentials', /^Couldn’t sign in with Apple/],
    [503, 'service_unavailable', /^Something went wrong on our side/],
  ])('explains %i %s', async (status, code, message) => {
    const { services } = await openSignIn({
      ...providerRoute,
      'POST /auth/platform': () => buildErrorResponse(status, code),
    });
    services.promptPlatformSignIn.mockResolvedValue(proof);
    await press('Continue with Apple');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestCode(routes: Routes = {}) {
    const device = await openSignIn({ 'POST /auth/password-reset': () => buildResponse({}, 202), ...routes });
    await typeText('Email', 'rider@example.com');
    await press('Forgot password?');
    await press('Send code');
    return device;
  }

  async function submitCode(code: string) {
    await typeText('Code', code);
    await typeText('New password', 'new password');
    await press('Save and sign in');
  }

  test('a code pasted with spaces signs in', async () => {
    const device = await requestCode({ 'POST /auth/password-reset/confirm': issueSession });
    await submitCode(' 0123 4567\n');
    expect(await readRequestBody(device, '/auth/password-reset/confirm')).toEqual({
      email: 'rider@example.com',
      code: '01234567',
      newPassword: 'new password',
    });
    expect(device.getPathname()).toBe('/');
  });

  test('an incomplete code is refused on the phone', async () => {
    await requestCode();
    await submitCode('1234');
    expect(screen.getByText('Enter the 8 digits from the email.')).toBeOnTheScreen();
  });

  test('a wrong code is explained', async () => {
    await requestCode({
      'POST /auth/password-reset/confirm': () => buildErrorResponse(422, 'invalid_reset_code'),
    });
    await submitCode('12345678');
    expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('a new code can be requested', async () => {
    const device = await requestCode();
    device.services.fetch.mockClear();
    await press('Send a new code');
    expect(await readRequestBody(device, '/auth/password-reset')).toEqual({ email: 'rider@example.com' });
  });
});
