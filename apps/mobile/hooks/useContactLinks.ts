import { getDialableNumber } from '@hoofnote/domain/phoneNumbers';

import { toastShown } from '@/store/toastSlice';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export function useContactLinks(): {
  callPhone: (phone: string) => void;
  writeEmail: (email: string) => void;
} {
  const { openUrl } = useServices();
  const dispatch = useAppDispatch();

  function openLink(url: string, failureMessage: string): void {
    openUrl(url).catch(() => dispatch(toastShown({ message: failureMessage })));
  }
  return {
    callPhone: (phone) =>
      openLink(`tel:${getDialableNumber(phone)}`, `Couldn’t start the call. Dial ${phone}.`),
    writeEmail: (email) =>
      openLink(
        `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
        `Couldn’t open a mail app for ${email}.`,
      ),
  };
}
