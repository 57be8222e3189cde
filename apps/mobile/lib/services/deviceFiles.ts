import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { pickDevicePhoto } from './devicePhotos';
import type { FileServices } from './files';

async function moveToDocuments(source: File, path: string): Promise<File> {
  const destination = new File(Paths.document, path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
  return destination;
}

function listEntries(path: string): (Directory | File)[] {
  const directory = new Directory(Paths.document, path);
  return directory.exists ? directory.list() : [];
}

export function createDeviceFiles(): FileServices {
  return {
    pickPhoto: pickDevicePhoto,
    async printPdf({ html, page: { width, height, margin } }, path) {
      // iOS takes `margins`, and Android the document's @page rule.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins });
      const file = await moveToDocuments(new File(uri), path);
      return { uri: file.uri, fileName: file.name, mimeType: 'application/pdf' };
    },
    async importFile(uri, path) {
      await moveToDocuments(new File(uri), path);
    },
    async writeFile(path, content) {
      const temporaryFile = new File(Paths.cache, randomUUID());
      temporaryFile.write(content);
      return (await moveToDocuments(temporaryFile, path)).uri;
    },
    readFile: (path) => new File(Paths.document, path).bytes(),
    async findUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },
    listDirectory: async (path) => listEntries(path).map((entry) => entry.name),
    async deleteEntry(path, name) {
      listEntries(path)
        .find((entry) => entry.name === name)
        ?.delete();
    },
    async deleteAccountFiles(userId) {
      const directory = new Directory(Paths.document, userId);
      if (directory.exists) directory.delete();
    },
  };
}
