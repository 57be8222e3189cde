import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmailField } from '@/components/ui/fields/EmailField';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import type { CredentialsForm } from '@/hooks/useCredentialsForm';
import { useField } from '@/hooks/useField';
import { useNextField } from '@/hooks/useNextField';
import { NEW_PASSWORD_HINT } from '@/lib/forms/accountForms';

interface CredentialsCardProps extends CredentialsForm {
  submitLabel: string;
  isNewPassword?: boolean;
  children?: ReactNode;
}

export function CredentialsCard({
  control,
  submission,
  submitLabel,
  isNewPassword,
  children,
}: CredentialsCardProps): ReactElement {
  const email = useField(control, 'email');
  const { previousProps, nextProps } = useNextField(useField(control, 'password'));

  return (
    <Card>
      <EmailField {...email} {...previousProps} />
      <PasswordField
        {...nextProps}
        label="Password"
        isNew={isNewPassword}
        hint={isNewPassword ? NEW_PASSWORD_HINT : undefined}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={submitLabel} submission={submission} />
      {children}
    </Card>
  );
}
