/** Prepares the development database, then runs the API and Expo until either stops. */
import { spawn, spawnSync } from 'node:child_process';
import { lookup } from 'node:dns/promises';

const API_DIRECTORY = 'apps/api';
const EXPO_CLI = require.resolve('expo/bin/cli');

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findPython(): string {
  const result = spawnSync('poetry', ['-C', API_DIRECTORY, 'env', 'info', '--executable'], {
    encoding: 'utf8',
  });
  if (result.error)
    exitWithMessage('Poetry is not on PATH: install Poetry 2, then run `poetry -C apps/api install`.');
  const python = result.stdout.trim();
  if (spawnSync(python || 'false', ['-c', 'import dev.application'], { cwd: API_DIRECTORY }).status !== 0) {
    exitWithMessage('The server’s Python packages are missing: run `poetry -C apps/api install`.');
  }
  return python;
}

async function runDevelopmentServers(): Promise<void> {
  const python = findPython();
  if (spawnSync(python, ['-m', 'dev.prepare'], { cwd: API_DIRECTORY, stdio: 'inherit' }).status !== 0)
    process.exit(1);

  // Without internet, Expo starts only if it is told not to look for its own services.
  const offlineFlags = await lookup('api.expo.dev').then(
    () => [],
    () => ['--offline'],
  );
  // Expo gets the terminal's input, which it needs to show the QR code and take its key commands.
  const servers = [
    spawn(python, ['-m', 'dev.serve'], { cwd: API_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] }),
    spawn(process.execPath, [EXPO_CLI, 'start', '--port', '8081', ...offlineFlags], {
      cwd: 'apps/mobile/dev',
      stdio: 'inherit',
    }),
  ];

  function stopServers(): void {
    for (const server of servers) server.kill();
  }
  process.on('SIGINT', stopServers).on('SIGTERM', stopServers);
  for (const server of servers) {
    server.on('exit', (exitCode) => {
      if (exitCode) process.exitCode = exitCode;
      stopServers();
    });
  }
}

void runDevelopmentServers();
