import { signUpSchema } from '@/lib/forms/accountForms';
import { signUp } from '@/store/authThunks';

import { type CredentialsForm, useCredentialsForm } from './useCredentialsForm';

export function useSignUpScreen(): CredentialsForm {
  return useCredentialsForm(signUpSchema, signUp);
}
