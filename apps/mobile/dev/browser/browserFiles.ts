import type { FileServices } from '@/lib/services/files';

export function createBrowserFiles(): FileServices {
  return { deleteAccountFiles: async (userId) => void (await caches.delete(userId)) };
}
