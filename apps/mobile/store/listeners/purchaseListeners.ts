import type { StartListening } from '../types';

export function addPurchaseListeners(_startListening: StartListening): void {}
