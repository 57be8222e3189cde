import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ROUTES } from '@/constants/routes';
import { useSignOut } from '@/hooks/useSignOut';

export function AccountActions(): ReactElement {
  const { requestSignOut, errorMessage } = useSignOut();
  return (
    <>
      {errorMessage && <Notice tone="error" text={errorMessage} />}
      <Button variant="surface" icon="logout" label="Sign out" onPress={requestSignOut} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label="Delete account"
        onPress={() => router.navigate(ROUTES.deleteAccount)}
      />
    </>
  );
}
