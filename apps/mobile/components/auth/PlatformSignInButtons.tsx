import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { IconName } from '@/constants/icons';
import { usePlatformSignIn } from '@/hooks/usePlatformSignIn';

const PROVIDER_ICONS: Record<string, IconName> = { apple: 'apple', google: 'google' };

export function PlatformSignInButtons(): ReactElement {
  const { providers, busyProviderId, errorMessage, startSignIn } = usePlatformSignIn();
  return (
    <>
      {errorMessage && <Notice tone="error" text={errorMessage} />}
      {providers.map((provider) => (
        <Button
          key={provider.id}
          variant="surface"
          icon={PROVIDER_ICONS[provider.id] ?? 'account-circle-outline'}
          label={`Continue with ${provider.name}`}
          isBusy={provider.id === busyProviderId}
          onPress={() => startSignIn(provider)}
        />
      ))}
    </>
  );
}
