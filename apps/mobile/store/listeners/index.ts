import type { StartListening } from '../types';
import { addClockListeners } from './clockListeners';
import { addFileListeners } from './fileListeners';
import { addPurchaseListeners } from './purchaseListeners';
import { addReminderListeners } from './reminderListeners';
import { addSyncListeners } from './syncListeners';
import { addToastListeners } from './toastListeners';

/** Registers the work that runs behind the screens. */
export function addListeners(startListening: StartListening): void {
  addSyncListeners(startListening);
  addClockListeners(startListening);
  addToastListeners(startListening);
  addReminderListeners(startListening);
  addFileListeners(startListening);
  addPurchaseListeners(startListening);
}
