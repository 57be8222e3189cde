import type { Database } from '../database/database';
import type { SyncTransport } from './transport';

export interface SyncContext {
  database: Database;
  transport: SyncTransport;
  getDeviceTime: () => Date;
  createId: () => string;
}
