import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { CardIntro } from '@/components/ui/CardIntro';
import { EmailField } from '@/components/ui/fields/EmailField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useField } from '@/hooks/useField';
import { useResetRequestForm } from '@/hooks/usePasswordReset';

interface ResetRequestCardProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetRequestCard({ initialEmail, onCodeSent }: ResetRequestCardProps): ReactElement {
  const { control, submission } = useResetRequestForm(initialEmail, onCodeSent);
  const email = useField(control, 'email');
  return (
    <Card>
      <CardIntro
        icon="lock-reset"
        tone="primary"
        title="Forgot your password?"
        text="We’ll email you a code to choose a new one. Your records stay as they are."
      />
      <EmailField {...email} enterKeyHint="send" onSubmitEditing={submission.submit} />
      <SubmitButton label="Send code" submission={submission} />
    </Card>
  );
}
