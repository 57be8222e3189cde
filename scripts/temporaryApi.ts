/** Starts the real API on a throwaway database, for the sync tests and the browser flows. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const STARTUP_TIMEOUT_MS = 120_000;

export interface TemporaryApi {
  url: string;
  stop: () => Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

export async function startTemporaryApi(): Promise<TemporaryApi> {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const python = execFileSync('poetry', ['-C', 'apps/api', 'env', 'info', '--executable'], {
    encoding: 'utf8',
  }).trim();
  const server = spawn(python, ['-m', 'dev.serve', '--temporary', '--port', String(port)], {
    cwd: 'apps/api',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');

  async function stop(): Promise<void> {
    server.kill();
    await exited;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (server.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The API did not start on port ${port}.`);
    }
    await sleep(100);
  }
  return { url, stop };
}
