/** Stand-ins for the device services that a browser lacks. */
import type { Services } from '@/lib/services/services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';

function subscribeToConnectivity(listener: (isOnline: boolean) => void): void {
  const notify = (): void => listener(navigator.onLine);
  addEventListener('online', notify);
  addEventListener('offline', notify);
  notify();
}

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export function createBrowserServices(): Partial<Services> {
  return {
    subscribeToConnectivity,
    secureStore: {
      getItemAsync: async (key) => localStorage.getItem(key),
      setItemAsync: async (key, value) => localStorage.setItem(key, value),
      deleteItemAsync: async (key) => localStorage.removeItem(key),
    },
    isScreenReaderEnabled: async () => false,
    datePicker: { isDialog: false, Picker: BrowserDatePicker },
    openUrl: async (url) => console.info(`Opening ${url}`),
    openSystemSettings: async () => console.info('Opening the system settings'),
    shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName),
    files: createBrowserFiles(),
    notifier: createBrowserNotifier(),
  };
}
