import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  /** Names the destructive action, such as "Delete ride". */
  confirmLabel: string;
  cancelLabel?: string;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmContext provider.');
  return confirm;
}
