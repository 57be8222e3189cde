import { useNavigation } from 'expo-router';

import { passwordChangeSchema } from '@/lib/forms/accountForms';
import { changePassword } from '@/store/accountThunks';
import { toastShown } from '@/store/toastSlice';

import { goBack } from './goBack';
import { type RequestForm, useRequestForm } from './useRequestForm';
import { useAppDispatch } from './useStore';

export function useChangePasswordScreen(): RequestForm<{ currentPassword: string; newPassword: string }> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useRequestForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    async send(values) {
      await dispatch(changePassword(values));
      dispatch(toastShown({ message: 'Password changed' }));
      // The user may have left during a slow request.
      if (navigation.isFocused()) goBack();
    },
    refusals: { wrong_password: { field: 'currentPassword', message: 'That isn’t your current password.' } },
  });
}
