import type { ReactElement } from 'react';

import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Card } from '@/components/ui/Card';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useChangePasswordScreen } from '@/hooks/useChangePasswordScreen';
import { useField } from '@/hooks/useField';
import { useNextField } from '@/hooks/useNextField';

export default function ChangePasswordScreen(): ReactElement {
  const { control, submission } = useChangePasswordScreen();
  const currentPassword = useField(control, 'currentPassword');
  const { previousProps, nextProps } = useNextField(useField(control, 'newPassword'));
  return (
    <FormScreen title="Change password" submitLabel="Save password" submission={submission}>
      <Card>
        <PasswordField {...currentPassword} {...previousProps} label="Current password" />
        <NewPasswordField {...nextProps} onSubmit={submission.submit} />
      </Card>
      <Notice text="Your other phones will ask you to sign in again." />
    </FormScreen>
  );
}
