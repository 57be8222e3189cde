import { type ApiClient, type components, RECORD_PATHS, sendRequest } from '@hoofnote/api-client';
import type { AnyRecord, RecordType, Settings, User } from '@hoofnote/domain/records';

/** A full page is about half a megabyte, which takes a while on a weak signal. */
const PAGE_TIMEOUT_MS = 60_000;

export type SyncPage = components['schemas']['SyncPage'];
export type ServerRecord = (AnyRecord & { deleted: false }) | components['schemas']['Tombstone'];

/** The requests that sync makes. Each rejects with an `ApiError`. */
export interface SyncTransport {
  putRecord(type: RecordType, record: AnyRecord): Promise<ServerRecord>;
  deleteRecord(type: RecordType, id: string): Promise<unknown>;
  patchSettings(settings: Settings): Promise<User>;
  getPage(cursor: string | null): Promise<SyncPage>;
}

/** `getApi` returns the client with the current token, which a refresh replaces. */
export function createSyncTransport(getApi: () => ApiClient): SyncTransport {
  return {
    putRecord: (type, body) =>
      sendRequest<ServerRecord>((signal) =>
        getApi().PUT(RECORD_PATHS[type], { params: { path: { id: body.id } }, body, signal }),
      ),
    deleteRecord: (type, id) =>
      sendRequest((signal) => getApi().DELETE(RECORD_PATHS[type], { params: { path: { id } }, signal })),
    patchSettings: (body) => sendRequest((signal) => getApi().PATCH('/account', { body, signal })),
    getPage: (cursor) =>
      sendRequest(
        (signal) => getApi().GET('/sync', { params: { query: { since: cursor ?? '' } }, signal }),
        PAGE_TIMEOUT_MS,
      ),
  };
}
