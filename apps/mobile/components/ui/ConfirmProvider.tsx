import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { type Confirmation, ConfirmContext } from '@/hooks/useConfirm';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Asks in a bottom sheet, where a thumb reaches both answers. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const isSignedIn = useIsSignedIn();
  // The screen that asked has gone with the session.
  if (pending && !isSignedIn) setPending(null);
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={() => submitAnswer(false)}>
          <AppText color="onSurfaceVariant">{pending.message}</AppText>
          <Button variant="danger" label={pending.confirmLabel} onPress={() => submitAnswer(true)} />
          <Button
            variant="tonal"
            label={pending.cancelLabel ?? 'Cancel'}
            onPress={() => submitAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
