/** Starts the real API on a throwaway database, for the sync tests and the browser flows. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const STARTUP_TIMEOUT_MS = 120_000;

export interface TemporaryApi {
  url: string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

export function getPythonPath(): string {
  return execFileSync('poetry', ['-C', 'apps/api', 'env', 'info', '--executable'], {
    encoding: 'utf8',
  }).trim();
}

/** Runs Python with `pythonArguments`, and resolves once the API answers on `port`. */
export async function startApiProcess(
  pythonArguments: string[],
  port: number,
  env = process.env,
): Promise<TemporaryApi> {
  const url = `http://127.0.0.1:${port}`;
  const server = spawn(getPythonPath(), pythonArguments, {
    cwd: 'apps/api',
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    server.kill(signal);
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

export async function startTemporaryApi(): Promise<TemporaryApi> {
  const port = await getPort({ host: '127.0.0.1' });
  return startApiProcess(['-m', 'dev.serve', '--temporary', '--port', String(port)], port);
}
