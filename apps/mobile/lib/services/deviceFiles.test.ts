import { renameSync, writeFileSync } from 'node:fs';

import { printToFileAsync } from 'expo-print';

import { createAppDirectories, File, Paths } from '@/test/fakes/expoFileSystem';

import { createDeviceFiles } from './deviceFiles';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./devicePhotos', () => ({}));

const CONTENT = Uint8Array.of(1, 2, 3);
const files = createDeviceFiles();
let deleteAppDirectories: () => void;

beforeEach(() => {
  deleteAppDirectories = createAppDirectories();
});
afterEach(() => deleteAppDirectories());

function createCacheFile(name: string) {
  const uri = `${Paths.cache}/${name}`;
  writeFileSync(uri, CONTENT);
  return uri;
}

test('a write replaces the earlier file', async () => {
  await files.writeFile('user/photos/a.jpg', Uint8Array.of(9));
  await files.writeFile('user/photos/a.jpg', CONTENT);
  expect(await files.readFile('user/photos/a.jpg')).toEqual(CONTENT);
});

test('an interrupted write leaves no file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    writeFileSync(this.uri, 'partial');
    throw new Error('No space left on device.');
  });
  await expect(files.writeFile('user/photos/a.jpg', CONTENT)).rejects.toThrow('No space');
  expect(await files.findUri('user/photos/a.jpg')).toBeNull();
});

test('a picked photo moves out of the cache', async () => {
  const uri = createCacheFile('picked.jpg');
  await files.importFile(uri, 'user/photos/a.jpg');
  expect(await files.readFile('user/photos/a.jpg')).toEqual(CONTENT);
  expect(new File(uri).exists).toBe(false);
});

test('a file is found after an update moved the document directory', async () => {
  await files.writeFile('user/photos/a.jpg', CONTENT);
  renameSync(Paths.document, `${Paths.document}-moved`);
  Paths.document += '-moved';
  expect(await files.findUri('user/photos/a.jpg')).toBe(`${Paths.document}/user/photos/a.jpg`);
});

test('a missing directory has no entries', async () => {
  expect(await files.listDirectory('user/photos')).toEqual([]);
});

test('deleting an entry leaves the others', async () => {
  for (const id of ['a', 'b']) await files.writeFile(`user/documents/${id}/export.csv`, CONTENT);
  await files.deleteEntry('user/documents', 'a');
  expect(await files.listDirectory('user/documents')).toEqual(['b']);
});

test('deleting an account’s files leaves another account’s', async () => {
  for (const userId of ['first', 'second']) await files.writeFile(`${userId}/photos/a.jpg`, CONTENT);
  await files.deleteAccountFiles('first');
  expect(await files.listDirectory('')).toEqual(['second']);
});

test('a PDF gets its chosen name on disk', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: createCacheFile('3F2A.pdf'), numberOfPages: 1 });
  const document = { html: '<p>Juniper</p>', page: { width: 595, height: 842, margin: 42 } };
  expect(await files.printPdf(document, 'user/documents/a/Juniper.pdf')).toEqual({
    uri: `${Paths.document}/user/documents/a/Juniper.pdf`,
    fileName: 'Juniper.pdf',
    mimeType: 'application/pdf',
  });
});
