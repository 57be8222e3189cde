import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { ROUTES } from '@/constants/routes';
import { signInSchema } from '@/lib/forms/accountForms';
import { signIn } from '@/store/authThunks';

import { type CredentialsForm, useCredentialsForm } from './useCredentialsForm';
import { useAppSelector } from './useStore';

const NOTICES = {
  sessionExpired: 'Please sign in again. Everything you logged is still on this phone.',
  accountDeleted: 'This account was deleted, so its records were removed from this phone.',
  storageFailed:
    'Hoofnote couldn’t open your records. Check that this phone has free space, then sign in again.',
};

interface SignInScreenState extends CredentialsForm {
  notice?: string;
  openPasswordReset: () => void;
}

export function useSignInScreen(): SignInScreenState {
  const { reason, email: storedEmail } = useAppSelector((state) => state.session.signedOutDetails);
  const form = useCredentialsForm(signInSchema, signIn, storedEmail);
  const email = useWatch({ control: form.control, name: 'email' });
  return {
    ...form,
    notice: reason && NOTICES[reason],
    openPasswordReset: () => router.navigate(ROUTES.resetPassword({ email })),
  };
}
