import { sendRequest } from '@hoofnote/api-client';
import { miniSerializeError } from '@reduxjs/toolkit';

import type { IdentityProvider } from '@/lib/services/platformSignIn';

import type { AppContext } from '../appContext';
import { journalApi } from './journalApi';

export const { useListIdentityProvidersQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    listIdentityProviders: build.query<IdentityProvider[], void>({
      queryFn: (_argument, { extra }) =>
        sendRequest((signal) => (extra as AppContext).publicApi.GET('/auth/providers', { signal })).then(
          (data) => ({ data }),
          (error: unknown) => ({ error: miniSerializeError(error) }),
        ),
    }),
  }),
});
