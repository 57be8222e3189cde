import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, Platform, ScrollView } from 'react-native';

import { EmergencyCard } from '@/components/emergency/EmergencyCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useLocale } from '@/hooks/useLocale';
import { useAppDispatch } from '@/hooks/useStore';
import { journalApi } from '@/store/queries/journalApi';

import { StandaloneScreen } from './StandaloneScreen';

/** Replaces the whole app after a render error. It relies on neither the navigator nor the account's data. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement | null {
  // An error in the first render comes before the fonts have loaded and the splash screen is hidden.
  const { isReady } = useAppStartup();
  const { units } = useLocale();
  const dispatch = useAppDispatch();
  const [isCardOpen, setIsCardOpen] = useState(false);

  useEffect(() => {
    if (!isCardOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsCardOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isCardOpen]);

  function restartApp(): void {
    // A cached result may be what failed to render.
    dispatch(journalApi.util.resetApiState());
    onRetry();
  }

  if (!isReady) return null;
  if (isCardOpen)
    return <EmergencyCard units={units} canNavigate={false} onBack={() => setIsCardOpen(false)} />;
  return (
    <StandaloneScreen>
      {(contentStyle) => (
        <ScrollView contentContainerStyle={[contentStyle, { gap: SPACING.md }]}>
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
        </ScrollView>
      )}
    </StandaloneScreen>
  );
}
