import { listUploads, removeUnusedPhotoUploads } from '../database/fileUploads';
import type { FileContext } from './fileContext';
import { getDocumentDirectory, getPhotoDirectory, getPhotoFileName } from './filePaths';
import { listHorsePhotoIds } from './photos';

/** Deletes the photos that no horse uses. One that was just picked in a form has an upload row, and stays. */
export async function deleteUnusedPhotos({ userId, database, files }: FileContext): Promise<void> {
  const directory = getPhotoDirectory(userId);
  // Listing before the queries keeps a photo that is picked meanwhile out of the comparison.
  const names = await files.listDirectory(directory);
  const uploadIds = (await listUploads(database)).map((upload) => upload.id);
  const usedNames = new Set([...uploadIds, ...(await listHorsePhotoIds(database))].map(getPhotoFileName));
  for (const name of names) {
    if (!usedNames.has(name)) await files.deleteEntry(directory, name);
  }
}

/**
 * Also deletes the photos of discarded forms, and the documents that have no upload row. Only for when an account
 * opens: at any other time a form may hold such a photo, and another app may be reading a shared document.
 */
export async function deleteAbandonedFiles(context: FileContext): Promise<void> {
  const { userId, database, files } = context;
  await removeUnusedPhotoUploads(database);
  await deleteUnusedPhotos(context);

  const directory = getDocumentDirectory(userId);
  const uploadIds = new Set((await listUploads(database)).map((upload) => upload.id));
  for (const documentId of await files.listDirectory(directory)) {
    if (!uploadIds.has(documentId)) await files.deleteEntry(directory, documentId);
  }
}
