import { newPasswordSchema } from '@/lib/forms/validators';
import { signUp } from '@/store/authThunks';

import { type CredentialsForm, useCredentialsForm } from './useCredentialsForm';

export function useSignUpScreen(): CredentialsForm {
  return useCredentialsForm(newPasswordSchema, signUp);
}
