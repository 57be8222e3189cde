import type { StartListening } from '../types';

export function addReminderListeners(_startListening: StartListening): void {}
