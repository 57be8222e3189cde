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

interface AppProvidersProps {
  store: AppStore;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ store, services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <BottomSheetModalProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </BottomSheetModalProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
