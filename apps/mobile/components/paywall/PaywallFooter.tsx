import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { goBack } from '@/hooks/goBack';
import type { Paywall, PaywallStatus } from '@/hooks/usePaywallScreen';
import type { PurchaseOutcome } from '@/store/purchaseThunks';

type NoticeProps = ComponentProps<typeof Notice>;

const STATUS_NOTICES: Partial<Record<PaywallStatus, NoticeProps>> = {
  pending: {
    tone: 'warning',
    icon: 'clock-outline',
    text: 'Your purchase is safe. Pro starts as soon as we can confirm it, and you won’t pay twice.',
  },
  noStore: { text: 'Purchases are unavailable in this version of Hoofnote.' },
  offline: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    text: 'You’re offline. Connect to buy or restore Pro.',
  },
  loadFailed: { tone: 'error', text: 'Couldn’t get the prices from the store.' },
};

const OUTCOME_NOTICES: Partial<Record<PurchaseOutcome, NoticeProps>> = {
  cancelled: { text: 'Purchase cancelled. You weren’t charged.' },
  purchaseFailed: { tone: 'error', text: 'The purchase didn’t go through. Try again.' },
  restoreFailed: { tone: 'error', text: 'Couldn’t reach the store. Try again.' },
  nothingToRestore: { text: 'No purchase to restore on this store account.' },
  expired: { text: 'Your earlier purchase has run out. Choose a plan to start again.' },
  otherAccount: {
    tone: 'error',
    text: 'That purchase belongs to another Hoofnote account. Sign in to it to use Pro.',
  },
  invalid: {
    tone: 'error',
    text: 'We couldn’t confirm that purchase. If you were charged, ask the store for a refund.',
  },
  notStored: { tone: 'error', text: 'Couldn’t save your purchase on this phone. Tap Restore to try again.' },
};

function listButtons({
  status,
  runningOperation,
  purchase,
  restore,
  reloadProducts,
}: Paywall): ButtonProps[] {
  if (status === 'pro' || status === 'pending') return [{ label: 'Done', onPress: goBack }];
  if (status === 'noStore') return [{ variant: 'tonal', label: 'Go back', onPress: goBack }];
  const purchaseButton = {
    label: 'Purchase',
    onPress: purchase,
    isBusy: runningOperation === 'purchase',
    isDisabled: status !== 'ready' || runningOperation === 'restore',
  };
  return [
    status === 'loadFailed' ? { label: 'Try again', onPress: reloadProducts } : purchaseButton,
    {
      variant: 'text',
      label: 'Restore',
      onPress: restore,
      isBusy: runningOperation === 'restore',
      isDisabled: status === 'offline' || runningOperation === 'purchase',
    },
  ];
}

function getNotice({ status, outcome }: Paywall): NoticeProps | undefined {
  const outcomeNotice = outcome ? OUTCOME_NOTICES[outcome] : undefined;
  // Restore works without prices, so its outcome is shown in place of their failure.
  const isStoreUsable = status === 'ready' || status === 'loading' || status === 'loadFailed';
  return isStoreUsable && outcomeNotice ? outcomeNotice : STATUS_NOTICES[status];
}

export function PaywallFooter(paywall: Paywall): ReactElement {
  const notice = getNotice(paywall);
  return (
    <>
      {notice && (
        <View aria-live="polite">
          <Notice {...notice} />
        </View>
      )}
      {listButtons(paywall).map((button) => (
        <Button key={button.label} {...button} />
      ))}
    </>
  );
}
