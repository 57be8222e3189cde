/** Files that are on the phone and not yet on the server. */
import type { ErrorCode } from '@hoofnote/api-client';

import type { Sql } from './database';

export type FileUpload = { id: string; refusal: ErrorCode | null } & (
  { contentType: 'image/jpeg'; fileName: null } | { contentType: 'text/csv'; fileName: string }
);

const HORSES_WITH_PHOTO = `SELECT 1 FROM horses WHERE photoUri = '/files/' || file_uploads.id`;

export async function addUpload(sql: Sql, { id, contentType, fileName, refusal }: FileUpload): Promise<void> {
  await sql.query('INSERT INTO file_uploads (id, contentType, fileName, refusal) VALUES (?, ?, ?, ?)', [
    id,
    contentType,
    fileName,
    refusal,
  ]);
}

/** Newest first. */
export function listUploads(sql: Sql): Promise<FileUpload[]> {
  return sql.query('SELECT * FROM file_uploads ORDER BY rowid DESC');
}

/** A photo waits until the server has its horse, because the server expires a photo that no horse shows. */
export function listReadyUploads(sql: Sql): Promise<FileUpload[]> {
  return sql.query(
    `SELECT * FROM file_uploads
     WHERE refusal IS NULL AND (
       contentType = 'text/csv' OR EXISTS (${HORSES_WITH_PHOTO} AND horses.id NOT IN (SELECT targetId FROM outbox))
     )
     ORDER BY contentType = 'text/csv', rowid`,
  );
}

export async function setUploadRefusal(sql: Sql, id: string, refusal: ErrorCode | null): Promise<void> {
  await sql.query('UPDATE file_uploads SET refusal = ? WHERE id = ?', [refusal, id]);
}

export async function removeUpload(sql: Sql, id: string): Promise<void> {
  await sql.query('DELETE FROM file_uploads WHERE id = ?', [id]);
}

export async function removeUnusedPhotoUploads(sql: Sql): Promise<void> {
  await sql.query(
    `DELETE FROM file_uploads WHERE contentType = 'image/jpeg' AND NOT EXISTS (${HORSES_WITH_PHOTO})`,
  );
}
