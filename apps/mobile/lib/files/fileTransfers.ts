/** Uploads the files that the server lacks, and downloads the photos that the phone lacks. */
import { ApiError, type ErrorCode } from '@hoofnote/api-client';

import { type FileUpload, listReadyUploads, removeUpload, setUploadRefusal } from '../database/fileUploads';
import type { FileContext } from './fileContext';
import { getDocumentPath, getPhotoDirectory, getPhotoFileName, getPhotoPath } from './filePaths';
import { downloadFile, uploadFile } from './fileRequests';
import { listHorsePhotoIds } from './photos';

export interface TransferObserver {
  /** `upload.refusal` is null when the server stored the file. */
  onUploadEnded(upload: FileUpload): void;
  onPhotoDownloaded(photoId: string): void;
}

/** Returns the code of a final refusal, and throws any other `error` again. */
function requireRefusal(error: unknown): ErrorCode {
  if (error instanceof ApiError && error.failure.kind === 'refused') return error.failure.code;
  throw error;
}

async function sendUpload(
  context: FileContext,
  upload: FileUpload,
  observer: TransferObserver,
): Promise<void> {
  const { userId, api, database, files } = context;
  const { id, fileName } = upload;
  const path = fileName === null ? getPhotoPath(userId, id) : getDocumentPath(userId, id, fileName);
  const refusal = await uploadFile(api, upload, await files.readFile(path)).then(() => null, requireRefusal);
  await (refusal ? setUploadRefusal(database, id, refusal) : removeUpload(database, id));
  observer.onUploadEnded({ ...upload, refusal });
}

async function downloadPhoto(context: FileContext, id: string, observer: TransferObserver): Promise<void> {
  const { userId, api, database, files } = context;
  const content = await downloadFile(api, id).catch(requireRefusal);
  // The other phone has not uploaded the photo yet. Its upload causes a sync, and with it another attempt.
  if (typeof content === 'string') return;
  // After Sign out this query rejects, so that no file is written into an erased account.
  if (!(await listHorsePhotoIds(database)).includes(id)) return;
  await files.writeFile(getPhotoPath(userId, id), content);
  observer.onPhotoDownloaded(id);
}

async function listMissingPhotoIds({ userId, database, files }: FileContext): Promise<string[]> {
  const names = new Set(await files.listDirectory(getPhotoDirectory(userId)));
  return (await listHorsePhotoIds(database)).filter((id) => !names.has(getPhotoFileName(id)));
}

/** One failed transfer does not hold back the others. Rejects at the end if any failed. `signal` skips the rest. */
export async function transferFiles(
  context: FileContext,
  observer: TransferObserver,
  signal: { aborted: boolean },
): Promise<void> {
  const transfers = [
    ...(await listReadyUploads(context.database)).map(
      (upload) => () => sendUpload(context, upload, observer),
    ),
    ...(await listMissingPhotoIds(context)).map((id) => () => downloadPhoto(context, id, observer)),
  ];
  const errors: unknown[] = [];
  for (const transfer of transfers) {
    if (signal.aborted) return;
    await transfer().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
