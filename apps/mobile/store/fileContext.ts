import type { FileContext } from '@/lib/files/fileContext';

import { type AppContext, requireAccount } from './appContext';

export function requireFileContext(context: AppContext): FileContext {
  const { userId, api, database } = requireAccount(context);
  return { userId, api, database, files: context.services.files };
}
