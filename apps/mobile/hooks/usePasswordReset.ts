import { resetConfirmationSchema, resetRequestSchema } from '@/lib/forms/accountForms';
import { EMAIL_MESSAGE } from '@/lib/forms/validators';
import { requestResetCode, resetPassword } from '@/store/authThunks';
import { toastShown } from '@/store/toastSlice';

import { type Action, useAction } from './useAction';
import { type RequestForm, useRequestForm } from './useRequestForm';
import { useAppDispatch } from './useStore';

export function useResetRequestForm(
  initialEmail: string,
  onCodeSent: (email: string) => void,
): RequestForm<{ email: string }> {
  const dispatch = useAppDispatch();
  return useRequestForm({
    schema: resetRequestSchema,
    initialValues: { email: initialEmail },
    async send({ email }) {
      await dispatch(requestResetCode(email));
      onCodeSent(email);
    },
    refusals: { validation_failed: { field: 'email', message: EMAIL_MESSAGE } },
  });
}

interface ResetConfirmationForm extends RequestForm<{ code: string; newPassword: string }> {
  resending: Omit<Action, 'run'>;
  resendCode: () => void;
}

export function useResetConfirmationForm(email: string): ResetConfirmationForm {
  const dispatch = useAppDispatch();
  const { run, ...resending } = useAction();
  const form = useRequestForm({
    schema: resetConfirmationSchema,
    initialValues: { code: '', newPassword: '' },
    async send(values) {
      await dispatch(resetPassword({ email, ...values }));
      dispatch(toastShown({ message: 'Password changed' }));
    },
    refusals: {
      invalid_reset_code: {
        field: 'code',
        message: 'That code is wrong or has expired. Check it, or send a new one.',
      },
    },
  });

  async function sendNewCode(): Promise<void> {
    await dispatch(requestResetCode(email));
    dispatch(toastShown({ message: 'New code sent. Only the newest one works.' }));
  }

  return { ...form, resending, resendCode: () => run(sendNewCode) };
}
