import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ResetConfirmationCard } from '@/components/auth/ResetConfirmationCard';
import { ResetRequestCard } from '@/components/auth/ResetRequestCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export default function ResetPasswordScreen(): ReactElement {
  const params = useLocalSearchParams<{ email?: string }>();
  const [{ email, isCodeSent }, setStep] = useState({ email: params.email ?? '', isCodeSent: false });
  return (
    <ScrollScreen
      header={<ScreenHeader title="Reset password" subtitle={`Step ${isCodeSent ? 2 : 1} of 2`} />}
    >
      {isCodeSent ? (
        <ResetConfirmationCard email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <ResetRequestCard
          initialEmail={email}
          onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
        />
      )}
    </ScrollScreen>
  );
}
