import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services/services';
import type { AppStore } from '@/store/createStore';

import { ErrorBoundary } from './ErrorBoundary';
import { RecoveryScreen } from './RecoveryScreen';

interface AppProvidersProps {
  store: AppStore;
  services: Services;
  children: ReactNode;
}

/** It has a sheet provider of its own, because the app's provider renders the sheet that may have failed. */
function renderRecoveryScreen(retry: () => void): ReactElement {
  return (
    <BottomSheetModalProvider key="recovery">
      <RecoveryScreen onRetry={retry} />
    </BottomSheetModalProvider>
  );
}

export function AppProviders({ store, services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ErrorBoundary renderFallback={renderRecoveryScreen}>
                <BottomSheetModalProvider>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </BottomSheetModalProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
