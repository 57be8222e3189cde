import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { passwordChangeSchema } from '@/lib/forms/accountForms';
import { changePassword } from '@/store/accountThunks';
import { toastShown } from '@/store/toastSlice';

import { goBack } from './goBack';
import { useDiscardGuard } from './useDiscardGuard';
import { type RequestForm, useRequestForm } from './useRequestForm';
import { useAppDispatch } from './useStore';

export function useChangePasswordScreen(): RequestForm<{ currentPassword: string; newPassword: string }> {
  const dispatch = useAppDispatch();
  const [isSaved, setIsSaved] = useState(false);
  const form = useRequestForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    async send(values) {
      await dispatch(changePassword(values));
      dispatch(toastShown({ message: 'Password changed' }));
      setIsSaved(true);
    },
    refusals: { wrong_password: { field: 'currentPassword', message: 'That isn’t your current password.' } },
  });

  useDiscardGuard(useFormState({ control: form.control }).isDirty && !isSaved);
  // Leaving waits for the render in which the discard guard is off.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
  return form;
}
