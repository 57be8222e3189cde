import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { subscribeToRevisions } from '../sync/socket';
import { DeviceDatePicker } from './DeviceDatePicker';
import { createDeviceFiles } from './deviceFiles';
import { createDeviceNotifier } from './deviceNotifier';
import { promptPlatformSignIn } from './devicePlatformSignIn';
import type { DeviceLocale } from './locale';
import type { Services } from './services';

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    currency: locale.currencyCode ?? 'USD',
    units: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): void {
  // NetInfo would otherwise poll a third party's server. Sync finds out by itself whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    subscribeToRevisions: (token, onChange) => subscribeToRevisions(apiUrl, token, onChange),
    subscribeToConnectivity,
    subscribeToVisibility: (listener) =>
      AppState.addEventListener('change', (state) => listener(state === 'active')),
    openDatabase: openDatabaseAsync,
    deleteDatabase: deleteDatabaseAsync,
    secureStore: SecureStore,
    createId: randomUUID,
    getLocale,
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    datePicker: { isDialog: Platform.OS === 'android', Picker: DeviceDatePicker },
    openUrl: openURL,
    openSystemSettings: openSettings,
    shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
    files: createDeviceFiles(),
    notifier: createDeviceNotifier(),
    promptPlatformSignIn,
    billing: null,
  };
}
