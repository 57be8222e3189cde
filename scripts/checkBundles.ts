/** Exports the production bundles for iOS and Android, and fails if they contain development or test code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const FORBIDDEN_SOURCE = /(^|\/)(dev|test|testing)\/|\.test\.tsx?$/;

// Expo's Hermes compiler for Linux runs only on x86-64.
const bytecodeFlags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...bytecodeFlags],
  {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of ['ios', 'android']) {
  const directory = join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map.`);
  const { sources } = JSON.parse(readFileSync(join(directory, mapName), 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = ownSources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);

  const megabytes = statSync(join(directory, mapName.replace(/\.map$/, ''))).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${ownSources.length} project files, none from dev/ or tests`,
  );
}
