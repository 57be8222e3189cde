/** The development entry point. A phone gets the real device services, except billing. */
import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/lib/services/deviceServices';
import { registerApp } from '@/registerApp';

import { createFakeBilling } from './billing.fake';
import { createBrowserServices } from './browser/browserServices';

const API_PORT = 8000;

/** The API runs on the computer that serves the bundle. Flow tests name their own in local storage. */
function findApiUrl(): string {
  if (Platform.OS === 'web')
    return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${API_PORT}`;
}

const apiUrl = (process.env.EXPO_PUBLIC_API_URL as string | undefined) ?? findApiUrl();
const services = { ...createDeviceServices(apiUrl), ...(Platform.OS === 'web' && createBrowserServices()) };

// Screenshots turn the store off, to show the Paywall of a production build.
const hasStore = Platform.OS !== 'web' || localStorage.getItem('fakeBillingMode') !== 'none';
const billing = hasStore ? createFakeBilling(services.secureStore) : null;

// In a browser, platform sign-in returns to a popup, which only hands the result to the window that opened it.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) registerApp({ ...services, billing });
