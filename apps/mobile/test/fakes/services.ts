import { randomUUID } from 'node:crypto';

import type { DeviceLocale } from '@/lib/services/locale';
import type { PromptPlatformSignIn } from '@/lib/services/platformSignIn';
import type { Services, SharedFile } from '@/lib/services/services';

import { createFakeFiles } from './files';
import { FakeNotifier } from './notifier';
import { FakeDisk } from './sqlite';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  currency: 'USD',
  units: 'metric',
  timeZone: 'UTC',
  uses24HourClock: true,
};

function createSecureStore() {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
}

/** The services of one phone, with the controls that a test needs. No server answers until a test replaces `fetch`. */
export function createFakeServices() {
  const disk = new FakeDisk();
  const listeners = { connectivity: (_isOnline: boolean) => {}, visibility: (_isForeground: boolean) => {} };
  const services = {
    apiUrl: 'http://127.0.0.1',
    fetch: jest.fn((_request: Request): Promise<Response> =>
      Promise.reject(new TypeError('Network request failed')),
    ),
    subscribeToRevisions: () => () => undefined,
    subscribeToConnectivity: (listener) => void (listeners.connectivity = listener),
    subscribeToVisibility: (listener) => void (listeners.visibility = listener),
    openDatabase: disk.openDatabase,
    deleteDatabase: disk.deleteDatabase,
    secureStore: createSecureStore(),
    createId: randomUUID,
    getLocale: jest.fn(() => TEST_LOCALE),
    isScreenReaderEnabled: jest.fn(async () => false),
    datePicker: { isDialog: true, Picker: () => null } as Services['datePicker'],
    openUrl: jest.fn(async (_url: string) => undefined),
    openSystemSettings: jest.fn(async () => undefined),
    shareFile: jest.fn(async (_file: SharedFile) => undefined),
    files: createFakeFiles(),
    notifier: new FakeNotifier(),
    promptPlatformSignIn: jest.fn<ReturnType<PromptPlatformSignIn>, Parameters<PromptPlatformSignIn>>(),
    billing: null as Services['billing'],
  } satisfies Services;

  return {
    services,
    disk,
    setOnline: (isOnline: boolean) => listeners.connectivity(isOnline),
    setForeground: (isForeground: boolean) => listeners.visibility(isForeground),
  };
}
