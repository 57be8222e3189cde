import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppSelector } from './useStore';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Keeps the splash screen until the fonts and the stored session have loaded. Neither needs the network. */
export function useAppStartup(): { isReady: boolean; isSignedIn: boolean } {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const status = useAppSelector((state) => state.session.status);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return { isReady, isSignedIn: status === 'signedIn' };
}
