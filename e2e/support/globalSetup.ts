import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { startTemporaryApi } from '../../scripts/temporaryApi';

/** Serves the preview that `npm run build:preview` exported, and starts the API. Returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const api = await startTemporaryApi();
  const preview = createServer(sirv('apps/mobile/dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(preview, 'listening');
  process.env.TEST_API_URL = api.url;
  process.env.TEST_PREVIEW_URL = `http://localhost:${(preview.address() as AddressInfo).port}`;

  return async () => {
    preview.close();
    await api.stop();
  };
}
