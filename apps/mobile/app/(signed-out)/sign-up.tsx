import type { ReactElement } from 'react';

import { CredentialsCard } from '@/components/auth/CredentialsCard';
import { FreePlanCard } from '@/components/auth/FreePlanCard';
import { PlatformSignInButtons } from '@/components/auth/PlatformSignInButtons';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSignUpScreen } from '@/hooks/useSignUpScreen';

export default function SignUpScreen(): ReactElement {
  const { control, submission } = useSignUpScreen();
  return (
    <ScrollScreen header={<ScreenHeader title="Create an account" />}>
      <CredentialsCard control={control} submission={submission} submitLabel="Create account" isNewPassword />
      <PlatformSignInButtons />
      <FreePlanCard />
    </ScrollScreen>
  );
}
