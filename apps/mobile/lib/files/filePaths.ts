/** Where an account's files are on the phone, relative to the document directory. */
import type { CalendarDate } from '@hoofnote/domain/calendar';

const PHOTO_URI_PREFIX = '/files/';

export function buildPhotoUri(photoId: string): string {
  return PHOTO_URI_PREFIX + photoId;
}

export function getPhotoId(photoUri: string): string {
  return photoUri.slice(PHOTO_URI_PREFIX.length);
}

export function getPhotoDirectory(userId: string): string {
  return `${userId}/photos`;
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${getPhotoFileName(photoId)}`;
}

/** Holds exports and health summaries. */
export function getDocumentDirectory(userId: string): string {
  return `${userId}/documents`;
}

/** Each document has its own directory, because the share sheet shows the name that the file has on disk. */
export function getDocumentPath(userId: string, documentId: string, fileName: string): string {
  return `${getDocumentDirectory(userId)}/${documentId}/${sanitizeFileName(fileName)}`;
}

/** Replaces the characters that a file system, a file URI or the server refuses. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\s\0-\x1f\x7f/\\:*?"<>|#%^`[\]{}]+/g, ' ').replace(/^[ .]+/, '');
}

/** "Juniper health summary 2027-04-14.pdf". The ISO date sorts a directory of them. */
export function buildFileName(title: string, date: CalendarDate, extension: 'csv' | 'pdf'): string {
  return sanitizeFileName(`${title} ${date}.${extension}`);
}

/** The `title` that `buildFileName` was given. */
export function getFileTitle(fileName: string): string {
  return fileName.replace(/( \d{4}-\d\d-\d\d)?\.\w+$/, '');
}

/** The `date` that `buildFileName` was given. */
export function getFileDate(fileName: string): CalendarDate {
  return fileName.slice(getFileTitle(fileName).length + 1, fileName.lastIndexOf('.'));
}
