/** The requests to /files. Each rejects with an `ApiError`. */
import { type ApiClient, type components, sendRequest } from '@hoofnote/api-client';

import type { FileUpload } from '../database/fileUploads';

export type StoredFile = components['schemas']['StoredFile'];

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
const TRANSFER_TIMEOUT_MS = 180_000;

/**
 * The body is a `Uint8Array`: React Native's `Request` keeps it as it is, and Expo's `fetch` hands it to native code.
 * React Native cannot construct a `Blob` from bytes.
 */
export function uploadFile(
  api: ApiClient,
  { id, contentType, fileName }: FileUpload,
  content: Uint8Array<ArrayBuffer>,
): Promise<StoredFile> {
  return sendRequest(
    (signal) =>
      api.PUT('/files/{id}', {
        params: { path: { id }, query: { name: fileName ?? undefined } },
        headers: { 'Content-Type': contentType },
        // The generated types describe a binary body as a string.
        body: '',
        bodySerializer: () => content,
        signal,
      }),
    TRANSFER_TIMEOUT_MS,
  );
}

export async function downloadFile(api: ApiClient, id: string): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await sendRequest(
    (signal) => api.GET('/files/{id}', { params: { path: { id } }, parseAs: 'arrayBuffer', signal }),
    TRANSFER_TIMEOUT_MS,
  );
  return new Uint8Array(buffer);
}

export function listStoredExports(api: ApiClient): Promise<StoredFile[]> {
  return sendRequest((signal) => api.GET('/files', { params: { query: { kind: 'export' } }, signal }));
}
