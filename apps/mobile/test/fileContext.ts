import { createApiClient } from '@hoofnote/api-client';

import type { FileContext } from '@/lib/files/fileContext';

import type { Phone } from './phone';

export function createFileContext({ user, database, services }: Phone): FileContext {
  const api = createApiClient({ baseUrl: services.apiUrl, fetch: services.fetch });
  return { userId: user.id, database, files: services.files, api };
}
