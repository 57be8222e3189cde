import type { SharedFile } from './services';

export type PhotoSource = 'camera' | 'library';

/** `uri` names a temporary JPEG. */
export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface PrintDocument {
  html: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

/**
 * A `path` is relative to the app's document directory, which moves when the app is updated, so a URI is never
 * stored. A function that creates a file also creates its directories, and replaces an existing file.
 */
export interface FileServices {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  printPdf(document: PrintDocument, path: string): Promise<SharedFile>;
  /** Moves the temporary file at `uri` to `path`. */
  importFile(uri: string, path: string): Promise<void>;
  /** Resolves with the file's URI. An interrupted write leaves nothing at `path`. */
  writeFile(path: string, content: Uint8Array<ArrayBuffer>): Promise<string>;
  readFile(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves with null when no file is at `path`. */
  findUri(path: string): Promise<string | null>;
  /** Resolves with the names of the entries, and with none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes the entry `name` of the directory at `path`, with its contents. */
  deleteEntry(path: string, name: string): Promise<void>;
  deleteAccountFiles(userId: string): Promise<void>;
}
