import type { components } from '@hoofnote/api-client';

export type IdentityProvider = components['schemas']['IdentityProvider'];

export type IdentityProof = Pick<components['schemas']['PlatformSignIn'], 'idToken' | 'nonce'>;

/**
 * Shows the provider's page in the system browser. Resolves with null when the user cancels. Android also hands
 * the redirect to the router, so `returnPath` is the screen that is already open.
 */
export type PromptPlatformSignIn = (
  provider: IdentityProvider,
  returnPath: string,
) => Promise<IdentityProof | null>;
