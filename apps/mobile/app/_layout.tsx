import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useAppStartup } from '@/hooks/useAppStartup';
import { useStackOptions } from '@/hooks/useStackOptions';

export default function RootLayout(): ReactElement | null {
  const { isReady, isSignedIn } = useAppStartup();
  const screenOptions = useStackOptions();
  if (!isReady) return null;

  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={screenOptions}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
