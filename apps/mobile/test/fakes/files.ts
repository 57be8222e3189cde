import type { FileServices, PhotoPickResult, PhotoSource, PrintDocument } from '@/lib/services/files';

export const PICKED_PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

const URI_PREFIX = 'file:///documents/';

/** Files in memory. The picker returns `PICKED_PHOTO`, and a PDF holds its HTML. */
export function createFakeFiles() {
  const contentByPath = new Map<string, Uint8Array<ArrayBuffer>>();

  function listPaths(directory: string) {
    return [...contentByPath.keys()].filter((path) => `${path}/`.startsWith(`${directory}/`));
  }

  async function deleteRecursively(path: string) {
    for (const filePath of listPaths(path)) contentByPath.delete(filePath);
  }

  async function writeFile(path: string, content: Uint8Array<ArrayBuffer>) {
    contentByPath.set(path, content);
    return URI_PREFIX + path;
  }

  async function readFile(path: string) {
    const content = contentByPath.get(path);
    if (!content) throw new Error(`No file is at ${path}.`);
    return content;
  }

  const services = {
    pickPhoto: jest.fn(async (_source: PhotoSource): Promise<PhotoPickResult> => ({
      status: 'picked',
      uri: 'file:///cache/picked.jpg',
    })),
    printPdf: jest.fn(async ({ html }: PrintDocument, path: string) => ({
      uri: await writeFile(path, new Uint8Array(Buffer.from(html))),
      fileName: path.replace(/^.*\//, ''),
      mimeType: 'application/pdf',
    })),
    importFile: jest.fn(async (_uri: string, path: string) => void (await writeFile(path, PICKED_PHOTO))),
    writeFile: jest.fn(writeFile),
    readFile,
    findUri: async (path) => (contentByPath.has(path) ? URI_PREFIX + path : null),
    listDirectory: async (path) => [
      ...new Set(listPaths(path).map((filePath) => filePath.slice(path.length + 1).replace(/\/.*/, ''))),
    ],
    deleteEntry: (path, name) => deleteRecursively(`${path}/${name}`),
    deleteAccountFiles: jest.fn(deleteRecursively),
  } satisfies FileServices;

  return {
    ...services,
    contentByPath,
    readText: async (uri: string) => Buffer.from(await readFile(uri.slice(URI_PREFIX.length))).toString(),
  };
}
