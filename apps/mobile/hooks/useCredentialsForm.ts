import type { ErrorCode } from '@hoofnote/api-client';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { type Control, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { getErrorCode } from '@/lib/forms/failureMessages';
import { EMAIL_MESSAGE, emailSchema } from '@/lib/forms/validators';
import type { Credentials } from '@/store/authThunks';
import type { AppThunk } from '@/store/types';

import { useAction } from './useAction';
import type { FormSubmission } from './useRecordForm';
import { useAppDispatch } from './useStore';

const FIELD_ERRORS: Partial<Record<ErrorCode, [keyof Credentials, string]>> = {
  invalid_credentials: ['password', 'That email and password don’t match.'],
  email_in_use: ['email', 'This email already has an account. Sign in instead.'],
  validation_failed: ['email', EMAIL_MESSAGE],
};

export interface CredentialsForm {
  control: Control<Credentials>;
  submission: FormSubmission;
}

export function useCredentialsForm(
  passwordSchema: v.GenericSchema<string>,
  authenticate: (credentials: Credentials) => AppThunk,
  initialEmail = '',
): CredentialsForm {
  const dispatch = useAppDispatch();
  const action = useAction();
  const { control, handleSubmit, setError } = useForm<Credentials>({
    resolver: valibotResolver(v.object({ email: emailSchema, password: passwordSchema })),
    defaultValues: { email: initialEmail, password: '' },
  });

  async function submitCredentials(credentials: Credentials): Promise<void> {
    try {
      await dispatch(authenticate(credentials));
    } catch (error) {
      const code = getErrorCode(error);
      const fieldError = code && FIELD_ERRORS[code];
      if (!fieldError) throw error;
      setError(fieldError[0], { message: fieldError[1] });
    }
  }

  const submit = (): void => action.run(handleSubmit(submitCredentials));
  return { control, submission: { submit, isSaving: action.isRunning, errorMessage: action.errorMessage } };
}
