import { addUpload } from '../database/fileUploads';
import type { Sql } from '../database/database';
import { listHorses } from '../database/horses';
import type { FileContext } from './fileContext';
import { buildPhotoUri, getPhotoId, getPhotoPath } from './filePaths';

/** The ids of the photos that saved horses use. */
export async function listHorsePhotoIds(sql: Sql): Promise<string[]> {
  return (await listHorses(sql)).flatMap(({ photoUri }) => (photoUri ? getPhotoId(photoUri) : []));
}

/** Keeps the temporary file at `uri` as photo `id`, and resolves with the `photoUri` for a horse. */
export async function storePickedPhoto(
  { userId, database, files }: FileContext,
  id: string,
  uri: string,
): Promise<string> {
  // The row comes first: it protects the file from cleanup until the form is saved.
  await addUpload(database, { id, contentType: 'image/jpeg', fileName: null, refusal: null });
  await files.importFile(uri, getPhotoPath(userId, id));
  return buildPhotoUri(id);
}
