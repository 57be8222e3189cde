import { toastShown } from '@/store/toastSlice';

import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** The first number in `phone`, without a trunk prefix written as "(0)" or a trailing extension or note. */
function getDialableNumber(phone: string): string {
  const [number = ''] =
    /\+?[\d(][\d\s().\-–/]*/.exec(phone.replace('(0)', phone.includes('+') ? '' : '0')) ?? [];
  return number.replace(/[^\d+]/g, '');
}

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
