import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { promptPlatformSignIn } from './devicePlatformSignIn';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const openAuthSession = jest.mocked(openAuthSessionAsync);
const PROVIDER = {
  id: 'apple',
  name: 'Apple',
  clientId: 'client',
  authorizationEndpoint: 'http://127.0.0.1/authorize',
};

/** The browser returns to the app with the request's `state` and `params`. */
function redirectWith(params: Record<string, string>) {
  openAuthSession.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state') ?? '';
    return { type: 'success', url: `${redirectUri}#${new URLSearchParams({ state, ...params })}` };
  });
}

test('returns the ID token with the verifier of the challenge that it sent', async () => {
  redirectWith({ id_token: 'token' });
  const proof = await promptPlatformSignIn(PROVIDER, '/sign-in');
  const challenge = new URL(openAuthSession.mock.lastCall![0]).searchParams.get('code_challenge');
  expect(proof?.idToken).toBe('token');
  expect(createHash('sha256').update(proof!.nonce).digest('base64url')).toBe(challenge);
});

test('redirects to the screen that is open', async () => {
  redirectWith({ id_token: 'token' });
  await promptPlatformSignIn(PROVIDER, '/sign-up');
  expect(openAuthSession.mock.lastCall?.[1]).toMatch(/^\w+:\/\/sign-up$/);
});

test.each(['access_denied', 'user_cancelled_authorize'])('%s is a cancellation', async (error) => {
  redirectWith({ error });
  expect(await promptPlatformSignIn(PROVIDER, '/sign-in')).toBeNull();
});

test('closing the browser is a cancellation', async () => {
  openAuthSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });
  expect(await promptPlatformSignIn(PROVIDER, '/sign-in')).toBeNull();
});

test('a token that answers another request is rejected', async () => {
  redirectWith({ id_token: 'token', state: 'other' });
  await expect(promptPlatformSignIn(PROVIDER, '/sign-in')).rejects.toThrow('state_mismatch');
});
