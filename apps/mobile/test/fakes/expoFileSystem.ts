/** The part of expo-file-system that the app uses, on a real temporary directory. */
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

export const Paths = { document: '', cache: '' };

/** Points `Paths` at new directories, and returns the function that deletes them. */
export function createAppDirectories() {
  const root = fs.mkdtempSync(join(tmpdir(), 'hoofnote-'));
  Object.assign(Paths, { document: join(root, 'documents'), cache: join(root, 'cache') });
  for (const directory of Object.values(Paths)) fs.mkdirSync(directory);
  return () => fs.rmSync(root, { recursive: true });
}

class Entry {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = join(...segments);
  }

  get name() {
    return basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false }) {
    if (!this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory ${this.uri} already exists.`);
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this.uri, name));
  }
}

export class File extends Entry {
  write(content: Uint8Array) {
    fs.writeFileSync(this.uri, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }

  async move(destination: File, { overwrite = false }) {
    if (destination.exists && !overwrite) throw new Error(`File ${destination.uri} already exists.`);
    fs.renameSync(this.uri, destination.uri);
  }
}
