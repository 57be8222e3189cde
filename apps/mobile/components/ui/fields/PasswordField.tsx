import { type ReactElement, useState } from 'react';

import { Button } from '../Button';
import { TextField, type TextFieldProps } from './TextField';

/** `isNew` asks the password manager to suggest a password instead of filling one. */
export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <Button
          variant="text"
          shape="circle"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
