import { startTemporaryApi, type TemporaryApi } from '../temporaryApi';

declare global {
  var temporaryApi: TemporaryApi | undefined;
}

export default async function startApi(): Promise<void> {
  globalThis.temporaryApi = await startTemporaryApi();
  process.env.TEST_API_URL = globalThis.temporaryApi.url;
}
