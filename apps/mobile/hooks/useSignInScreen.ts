import { RANGES } from '@hoofnote/domain/limits';
import * as v from 'valibot';

import { signIn } from '@/store/authThunks';

import { type CredentialsForm, useCredentialsForm } from './useCredentialsForm';
import { useAppSelector } from './useStore';

const passwordSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password.'),
  v.maxLength(RANGES.passwordLength.max, 'That’s too long to be your password.'),
);

const NOTICES = {
  sessionExpired: 'Please sign in again. Everything you logged is still on this phone.',
  accountDeleted: 'This account was deleted, so its records were removed from this phone.',
  storageFailed:
    'Hoofnote couldn’t open your records. Check that this phone has free space, then sign in again.',
};

export function useSignInScreen(): CredentialsForm & { notice?: string } {
  const { reason, email } = useAppSelector((state) => state.session.signedOutDetails);
  return { ...useCredentialsForm(passwordSchema, signIn, email), notice: reason && NOTICES[reason] };
}
