import { type components, sendRequest } from '@hoofnote/api-client';
import type { Settings } from '@hoofnote/domain/records';

import type { IdentityProof } from '@/lib/services/platformSignIn';
import type { Services } from '@/lib/services/services';

import { startSession } from './sessionThunks';
import type { AppThunk } from './types';

export interface Credentials {
  email: string;
  password: string;
}

function getInitialSettings(services: Services): Pick<Settings, 'timeZone' | 'units' | 'currency'> {
  const { timeZone, units, currency } = services.getLocale();
  return { timeZone, units, currency };
}

export function signIn(body: Credentials): AppThunk {
  return async (dispatch, _getState, { publicApi }) => {
    const session = await sendRequest((signal) => publicApi.POST('/auth/login', { body, signal }));
    await dispatch(startSession(session));
  };
}

export function signUp(credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { publicApi, services }) => {
    const body = { ...credentials, ...getInitialSettings(services) };
    const session = await sendRequest((signal) => publicApi.POST('/auth/signup', { body, signal }));
    await dispatch(startSession(session));
  };
}

/** Creates the account if the identity is new. */
export function signInWithPlatform(identityProvider: string, proof: IdentityProof): AppThunk {
  return async (dispatch, _getState, { publicApi, services }) => {
    const body = { identityProvider, ...proof, ...getInitialSettings(services) };
    const session = await sendRequest((signal) => publicApi.POST('/auth/platform', { body, signal }));
    await dispatch(startSession(session));
  };
}

export function requestResetCode(email: string): AppThunk {
  return async (_dispatch, _getState, { publicApi }) => {
    await sendRequest((signal) => publicApi.POST('/auth/password-reset', { body: { email }, signal }));
  };
}

/** Also signs in. */
export function resetPassword(body: components['schemas']['ResetConfirmation']): AppThunk {
  return async (dispatch, _getState, { publicApi }) => {
    const session = await sendRequest((signal) =>
      publicApi.POST('/auth/password-reset/confirm', { body, signal }),
    );
    await dispatch(startSession(session));
  };
}
