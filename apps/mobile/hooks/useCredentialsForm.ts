import type { GenericSchema } from 'valibot';

import { EMAIL_MESSAGE } from '@/lib/forms/validators';
import type { Credentials } from '@/store/authThunks';
import type { AppThunk } from '@/store/types';

import { type FieldRefusals, type RequestForm, useRequestForm } from './useRequestForm';
import { useAppDispatch } from './useStore';

const REFUSALS: FieldRefusals<Credentials> = {
  invalid_credentials: { field: 'password', message: 'That email and password don’t match.' },
  email_in_use: { field: 'email', message: 'This email already has an account. Sign in instead.' },
  validation_failed: { field: 'email', message: EMAIL_MESSAGE },
};

export type CredentialsForm = RequestForm<Credentials>;

export function useCredentialsForm(
  schema: GenericSchema<Credentials>,
  authenticate: (credentials: Credentials) => AppThunk,
  initialEmail = '',
): CredentialsForm {
  const dispatch = useAppDispatch();
  return useRequestForm({
    schema,
    initialValues: { email: initialEmail, password: '' },
    send: (credentials) => dispatch(authenticate(credentials)),
    refusals: REFUSALS,
  });
}
