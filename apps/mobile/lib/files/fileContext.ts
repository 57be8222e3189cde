import type { ApiClient } from '@hoofnote/api-client';

import type { Database } from '../database/database';
import type { FileServices } from '../services/files';

/** What work on one account's files needs. */
export interface FileContext {
  userId: string;
  api: ApiClient;
  database: Database;
  files: FileServices;
}
