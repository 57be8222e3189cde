import type { FileServices } from '@/lib/services/files';

export function createFakeFiles() {
  return { deleteAccountFiles: jest.fn(async (_userId: string) => undefined) } satisfies FileServices;
}
