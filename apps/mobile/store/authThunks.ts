import { sendRequest } from '@hoofnote/api-client';

import { startSession } from './sessionThunks';
import type { AppThunk } from './types';

export interface Credentials {
  email: string;
  password: string;
}

export function signIn(body: Credentials): AppThunk {
  return async (dispatch, _getState, { publicApi }) => {
    await dispatch(
      startSession(await sendRequest((signal) => publicApi.POST('/auth/login', { body, signal }))),
    );
  };
}

export function signUp(credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { publicApi, services }) => {
    const { timeZone, units, currency } = services.getLocale();
    const body = { ...credentials, timeZone, units, currency };
    await dispatch(
      startSession(await sendRequest((signal) => publicApi.POST('/auth/signup', { body, signal }))),
    );
  };
}
