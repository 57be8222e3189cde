/** An API with a database of its own, for tests that kill it, restore a backup or run SQL as an operator would. */
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { getPythonPath, startApiProcess, type TemporaryApi } from './temporaryApi';

const runProgram = promisify(execFile);

/** `dev.serve --temporary`, except that the database outlives the process. */
const SERVE_SCRIPT = `
import logging, sys
from dev.serve import create_app, run_server
logging.disable(logging.WARNING)
run_server(create_app(RATELIMIT_ENABLED=False, PASSWORD_HASH_METHOD="pbkdf2:sha256:1"), "127.0.0.1", int(sys.argv[1]))`;

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Resolves with the rows, one to a line. */
async function runSql(databaseName: string, statement: string): Promise<string> {
  const options = ['--no-psqlrc', '--tuples-only', '--no-align', '--dbname', buildDatabaseUrl(databaseName)];
  return (await runProgram('psql', [...options, '--command', statement])).stdout.trim();
}

export class DedicatedApi {
  readonly url: string;
  private readonly databaseName = `hoofnote_temporary_${randomUUID().replaceAll('-', '')}`;
  private readonly env = { ...process.env, DATABASE_URL: buildDatabaseUrl(this.databaseName) };
  private server: TemporaryApi | null = null;

  private constructor(private readonly port: number) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async create(): Promise<DedicatedApi> {
    const api = new DedicatedApi(await getPort({ host: '127.0.0.1' }));
    await runSql('postgres', `CREATE DATABASE ${api.databaseName} ENCODING 'UTF8' TEMPLATE template0`);
    try {
      await api.runCommand('db', 'upgrade');
      await api.start();
      return api;
    } catch (error) {
      await api.destroy();
      throw error;
    }
  }

  async start(): Promise<void> {
    this.server = await startApiProcess(['-c', SERVE_SCRIPT, String(this.port)], this.port, this.env);
  }

  /** Ends the process without letting it finish its requests. */
  async kill(): Promise<void> {
    await this.server?.stop('SIGKILL');
  }

  async destroy(): Promise<void> {
    await this.kill();
    await runSql('postgres', `DROP DATABASE ${this.databaseName} WITH (FORCE)`);
  }

  runSql(statement: string): Promise<string> {
    return runSql(this.databaseName, statement);
  }

  async createBackup(path: string): Promise<void> {
    await runProgram('pg_dump', ['--format', 'custom', '--file', path, this.env.DATABASE_URL]);
  }

  /** Runs the commands in docs/deployment.md. The API stays up, so no request may be sent meanwhile. */
  async restoreBackup(path: string): Promise<void> {
    const options = ['--clean', '--if-exists', '--single-transaction', '--no-owner'];
    await runProgram('pg_restore', [...options, '--dbname', this.env.DATABASE_URL, path]);
    await this.runCommand('rotate-sync-epoch');
  }

  private async runCommand(...command: string[]): Promise<void> {
    await runProgram(getPythonPath(), ['-m', 'flask', '--app', 'dev.application', ...command], {
      cwd: 'apps/api',
      env: this.env,
    });
  }
}
