import { type ReactElement, useCallback, useState } from 'react';

import { EmergencyCard } from '@/components/emergency/EmergencyCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Column } from '@/components/ui/Stack';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { journalApi } from '@/store/queries/journalApi';

/** Replaces the whole app after a render error. It relies on neither the navigator nor the account's data. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement | null {
  // An error in the first render comes before the fonts have loaded and the splash screen is hidden.
  const { isReady } = useAppStartup();
  const { units } = useLocale();
  const dispatch = useAppDispatch();
  const [isCardOpen, setIsCardOpen] = useState(false);
  const closeCard = useCallback(() => setIsCardOpen(false), []);

  useAndroidBack(closeCard, { isEnabled: isCardOpen });

  function restartApp(): void {
    // A cached result may be what failed to render.
    dispatch(journalApi.util.resetApiState());
    onRetry();
  }

  if (!isReady) return null;
  if (isCardOpen) return <EmergencyCard units={units} canNavigate={false} onBack={closeCard} />;
  return (
    <ScrollScreen isOutsideNavigator>
      <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState
          icon="horseshoe"
          tone="warning"
          title="Something went wrong"
          message="Hoofnote couldn’t show this screen. Everything you saved is still on this phone."
          action={{ label: 'Try again', icon: 'refresh', onPress: restartApp }}
        />
      </Column>
      <Button
        variant="danger"
        icon="medical-bag"
        label="Emergency Card"
        onPress={() => setIsCardOpen(true)}
      />
    </ScrollScreen>
  );
}
