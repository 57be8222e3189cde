import { ApiError } from '@hoofnote/api-client';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { getErrorCode } from '@/lib/forms/failureMessages';
import type { IdentityProvider } from '@/lib/services/platformSignIn';
import { signInWithPlatform } from '@/store/authThunks';
import { useListIdentityProvidersQuery } from '@/store/queries/remoteApi';

import { useAction } from './useAction';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export const PROVIDER_RETRY_DELAY_MS = 5_000;

interface PlatformSignIn {
  /** Empty until the server has answered. */
  providers: IdentityProvider[];
  busyProviderId: string | null;
  errorMessage: string | null;
  startSignIn: (provider: IdentityProvider) => void;
}

/** An account without a password has no other sign-in method, so a failed request is repeated. */
function useIdentityProviders(): IdentityProvider[] {
  const { data = [], isError, isFetching, refetch } = useListIdentityProvidersQuery();
  useEffect(() => {
    if (!isError || isFetching) return;
    const timer = setTimeout(() => void refetch(), PROVIDER_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isError, isFetching, refetch]);
  return data;
}

function describeRefusal(error: unknown, { name }: IdentityProvider): string {
  return getErrorCode(error) === 'email_in_use'
    ? 'That email already has an account. Sign in the way you did before, or reset your password.'
    : `Couldn’t sign in with ${name}. Try again, or use your email.`;
}

export function usePlatformSignIn(): PlatformSignIn {
  const dispatch = useAppDispatch();
  const { promptPlatformSignIn } = useServices();
  const pathname = usePathname();
  const action = useAction();
  const [attempt, setAttempt] = useState<{ providerId: string; refusal?: string } | null>(null);

  async function signInWithProvider(provider: IdentityProvider): Promise<void> {
    setAttempt({ providerId: provider.id });
    try {
      const proof = await promptPlatformSignIn(provider, pathname);
      if (proof) await dispatch(signInWithPlatform(provider.id, proof));
    } catch (error) {
      if (error instanceof ApiError && error.failure.kind !== 'refused') throw error;
      setAttempt({ providerId: provider.id, refusal: describeRefusal(error, provider) });
    }
  }

  return {
    providers: useIdentityProviders(),
    busyProviderId: action.isRunning && attempt ? attempt.providerId : null,
    errorMessage: attempt?.refusal ?? action.errorMessage,
    startSignIn: (provider) => action.run(() => signInWithProvider(provider)),
  };
}
