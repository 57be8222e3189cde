import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardIntro } from '@/components/ui/CardIntro';
import { TextField } from '@/components/ui/fields/TextField';
import { Notice } from '@/components/ui/Notice';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useField } from '@/hooks/useField';
import { useNextField } from '@/hooks/useNextField';
import { useResetConfirmationForm } from '@/hooks/usePasswordReset';
import { RESET_CODE_LENGTH } from '@/lib/forms/accountForms';

import { NewPasswordField } from './NewPasswordField';

interface ResetConfirmationCardProps {
  email: string;
  onChangeEmail: () => void;
}

export function ResetConfirmationCard({ email, onChangeEmail }: ResetConfirmationCardProps): ReactElement {
  const { control, submission, resending, resendCode } = useResetConfirmationForm(email);
  const code = useField(control, 'code');
  const { previousProps, nextProps } = useNextField(useField(control, 'newPassword'));
  return (
    <>
      <Card>
        <CardIntro
          icon="email-outline"
          tone="primary"
          title="Check your email"
          text={`A code is on its way, if there’s an account for ${email}.`}
        />
        <TextField
          {...code}
          {...previousProps}
          label="Code"
          hint={`${RESET_CODE_LENGTH} digits. It works for 30 minutes.`}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <NewPasswordField {...nextProps} onSubmit={submission.submit} />
        <SubmitButton label="Save and sign in" submission={submission} />
      </Card>
      {resending.errorMessage && <Notice tone="error" text={resending.errorMessage} />}
      <Button variant="surface" label="Send a new code" isBusy={resending.isRunning} onPress={resendCode} />
      <Button variant="text" label="Use another email" onPress={onChangeEmail} />
    </>
  );
}
