import type { StartListening } from '../types';

export function addFileListeners(_startListening: StartListening): void {}
