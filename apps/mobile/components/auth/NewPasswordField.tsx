import type { ReactElement } from 'react';

import { PasswordField } from '@/components/ui/fields/PasswordField';
import type { FieldBinding } from '@/hooks/useField';
import { NEW_PASSWORD_HINT } from '@/lib/forms/accountForms';

export function NewPasswordField({
  onSubmit,
  ...field
}: FieldBinding<string> & { onSubmit: () => void }): ReactElement {
  return (
    <PasswordField
      {...field}
      label="New password"
      isNew
      hint={NEW_PASSWORD_HINT}
      enterKeyHint="go"
      onSubmitEditing={onSubmit}
    />
  );
}
