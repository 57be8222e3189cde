/** Keeps files in Cache Storage. Expo's picker and image manipulator work in a browser as they are. */
import { pickDevicePhoto } from '@/lib/services/devicePhotos';
import type { FileServices } from '@/lib/services/files';

const CACHE_NAME = 'files';

async function listPaths(directory: string): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map((request) => decodeURI(new URL(request.url).pathname).slice(1))
    .filter((path) => `${path}/`.startsWith(`${directory}/`));
}

async function deleteRecursively(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const filePath of await listPaths(path)) await cache.delete(`/${filePath}`);
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await caches.match(`/${path}`, { cacheName: CACHE_NAME }))?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<string> {
  await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
  return URL.createObjectURL(blob);
}

export function createBrowserFiles(): FileServices {
  return {
    async pickPhoto(source) {
      const isDenied =
        source === 'camera' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
      return isDenied ? { status: 'denied' } : pickDevicePhoto(source);
    },
    // A page cannot write a PDF, so the preview offers the HTML that a phone prints.
    printPdf: async ({ html }, path) => ({
      uri: await writeBlob(path, new Blob([html], { type: 'text/html' })),
      fileName: path.replace(/^.*\/(.*)\.pdf$/, '$1.html'),
      mimeType: 'text/html',
    }),
    importFile: async (uri, path) => void (await writeBlob(path, await (await fetch(uri)).blob())),
    writeFile: (path, content) => writeBlob(path, new Blob([content])),
    async readFile(path) {
      const blob = await readBlob(path);
      if (!blob) throw new Error(`No file is at ${path}.`);
      return new Uint8Array(await blob.arrayBuffer());
    },
    async findUri(path) {
      const blob = await readBlob(path);
      return blob ? URL.createObjectURL(blob) : null;
    },
    async listDirectory(path) {
      const relativePaths = (await listPaths(path)).map((filePath) => filePath.slice(path.length + 1));
      return [...new Set(relativePaths.map((relativePath) => relativePath.replace(/\/.*/, '')))];
    },
    deleteEntry: (path, name) => deleteRecursively(`${path}/${name}`),
    deleteAccountFiles: deleteRecursively,
  };
}
