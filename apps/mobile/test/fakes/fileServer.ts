import type { User } from '@hoofnote/domain/records';

import type { StoredFile } from '@/lib/files/fileRequests';

import { buildErrorResponse, buildResponse, routeRequests } from './responses';

function getId(request: Request) {
  return new URL(request.url).pathname.slice(-36);
}

/** Accepts every horse and health event, has no changes to pull, and keeps files in memory. */
export function createFileServer(user: User) {
  const filesById = new Map<string, { file: StoredFile; content: Uint8Array<ArrayBuffer> }>();

  function addFile(id: string, content: Uint8Array<ArrayBuffer>, name: string | null = null) {
    const createdAt = new Date().toISOString();
    const expiresAt = name && new Date(Date.now() + 30 * 24 * 60 * 60_000).toISOString();
    const file: StoredFile = {
      id,
      kind: name ? 'export' : 'photo',
      name,
      byteCount: content.length,
      createdAt,
      expiresAt,
    };
    filesById.set(id, { file, content });
    return file;
  }

  const putFile = jest.fn(async (request: Request) => {
    const content = new Uint8Array(await request.arrayBuffer());
    return buildResponse(addFile(getId(request), content, new URL(request.url).searchParams.get('name')));
  });
  const putRecord = jest.fn(async (request: Request) =>
    buildResponse({ ...(await request.json()), deleted: false }),
  );
  const listFiles = jest.fn(async () =>
    buildResponse([...filesById.values()].map(({ file }) => file).filter((file) => file.kind === 'export')),
  );
  const getFile = jest.fn(async (request: Request) => {
    const entry = filesById.get(getId(request));
    return entry ? new Response(entry.content) : buildErrorResponse(404, 'not_found');
  });
  const records = { horses: [], rides: [], healthEvents: [], providers: [] };
  const fetch = routeRequests({
    'GET /sync': () =>
      buildResponse({ ...records, user, cursor: '1', hasMore: false, progress: 1, serverTime: new Date() }),
    'PUT /horses/:id': putRecord,
    'PUT /health-events/:id': putRecord,
    'PUT /files/:id': putFile,
    'GET /files/:id': getFile,
    'GET /files': listFiles,
  });
  return { fetch, filesById, addFile, putFile, getFile, listFiles, putRecord };
}
