import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AuthHero } from '@/components/auth/AuthHero';
import { CredentialsCard } from '@/components/auth/CredentialsCard';
import { PlatformSignInButtons } from '@/components/auth/PlatformSignInButtons';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useSignInScreen } from '@/hooks/useSignInScreen';

export default function SignInScreen(): ReactElement {
  const { control, submission, notice, openPasswordReset } = useSignInScreen();
  return (
    <ScrollScreen>
      <AuthHero />
      {notice && <Notice tone="warning" text={notice} />}
      <CredentialsCard control={control} submission={submission} submitLabel="Sign in">
        <Button
          variant="text"
          shape="pill"
          label="Forgot password?"
          onPress={openPasswordReset}
          style={{ marginVertical: -SPACING.sm }}
        />
      </CredentialsCard>
      <PlatformSignInButtons />
      <Button
        variant="text"
        label="New here? Create an account"
        onPress={() => router.navigate(ROUTES.signUp)}
      />
    </ScrollScreen>
  );
}
