import { RANGES } from '@hoofnote/domain/limits';
import { type ReactElement, type ReactNode, useRef } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmailField } from '@/components/ui/fields/EmailField';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { Notice } from '@/components/ui/Notice';
import type { CredentialsForm } from '@/hooks/useCredentialsForm';
import { useField } from '@/hooks/useField';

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
  const password = useField(control, 'password');
  const passwordRef = useRef<{ focus: () => void } | null>(null);

  return (
    <Card>
      <EmailField
        {...email}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        {...password}
        inputRef={(input) => {
          passwordRef.current = input;
          password.inputRef?.(input);
        }}
        label="Password"
        isNew={isNewPassword}
        hint={isNewPassword ? `At least ${RANGES.passwordLength.min} characters.` : undefined}
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      {submission.errorMessage && <Notice tone="error" text={submission.errorMessage} />}
      <Button label={submitLabel} isBusy={submission.isSaving} onPress={submission.submit} />
      {children}
    </Card>
  );
}
