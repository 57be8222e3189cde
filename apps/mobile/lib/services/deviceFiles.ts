import { Directory, Paths } from 'expo-file-system';

import type { FileServices } from './files';

export function createDeviceFiles(): FileServices {
  return {
    async deleteAccountFiles(userId) {
      const directory = new Directory(Paths.document, userId);
      if (directory.exists) directory.delete();
    },
  };
}
