import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { PromptPlatformSignIn } from './platformSignIn';

/** The standard's code, and Apple's own. */
const CANCELLATION_CODES = ['access_denied', 'user_cancelled_authorize'];

export const promptPlatformSignIn: PromptPlatformSignIn = async (provider, returnPath) => {
  const request = new AuthRequest({
    clientId: provider.clientId,
    redirectUri: makeRedirectUri({ path: returnPath.replace(/^\//, '') }),
  });
  const result = await request.promptAsync({ authorizationEndpoint: provider.authorizationEndpoint });
  if (!('params' in result) || CANCELLATION_CODES.includes(result.params.error ?? '')) return null;

  const idToken = result.params.id_token;
  if (result.type === 'error' || !idToken || !request.codeVerifier) {
    throw new Error(`Provider ${provider.id} returned no usable id_token: ${result.error?.code}`);
  }
  // The token's nonce is the challenge of this verifier, which never passes through the browser.
  return { idToken, nonce: request.codeVerifier };
};
