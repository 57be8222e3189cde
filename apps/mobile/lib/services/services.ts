/** Everything outside the app. An entry point or a test hands in the implementations. */
import type { SqliteConnection } from '../database/database';
import type { Billing } from './billing';
import type { DatePicker } from './datePicker';
import type { FileServices } from './files';
import type { DeviceLocale } from './locale';
import type { Notifier } from './notifier';
import type { PromptPlatformSignIn } from './platformSignIn';

export interface SecureStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Services {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** Returns the function that disconnects. */
  subscribeToRevisions: (token: string, onChange: () => void) => () => void;
  /** Calls `listener` with the current state, and then with each change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => void;
  subscribeToVisibility: (listener: (isForeground: boolean) => void) => void;
  openDatabase: (name: string) => Promise<SqliteConnection>;
  deleteDatabase: (name: string) => Promise<void>;
  secureStore: SecureStore;
  createId: () => string;
  getLocale: () => DeviceLocale;
  isScreenReaderEnabled: () => Promise<boolean>;
  datePicker: DatePicker;
  openUrl: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  files: FileServices;
  notifier: Notifier;
  promptPlatformSignIn: PromptPlatformSignIn;
  /** Null in a build that has no store. */
  billing: Billing | null;
}
