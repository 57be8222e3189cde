import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqliteConnection, SqlValue } from '../../lib/database/database';

const sqlJs = initSqlJs();

/** Resolves once SQLite has loaded, which needs real timers. */
export async function loadSqlite() {
  await sqlJs;
}

function selectRows<Row>(database: SqlJsDatabase, source: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(source, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** Real SQLite in memory. A database outlives its connections, as a file does. */
export class FakeDisk {
  readonly databases = new Map<string, SqlJsDatabase>();
  /** Statements that match are rejected, as on a full disk. */
  failingStatements: RegExp | null = null;
  openConnectionCount = 0;

  openDatabase = async (name: string): Promise<SqliteConnection> => {
    const database = this.databases.get(name) ?? new (await sqlJs).Database();
    this.databases.set(name, database);
    let isOpen = true;
    this.openConnectionCount += 1;
    const checkStatement = (source: string) => {
      if (!isOpen) throw new Error(`Database ${name} is closed.`);
      if (this.failingStatements?.test(source)) throw new Error('database or disk is full');
    };
    return {
      async execAsync(source) {
        checkStatement(source);
        database.exec(source);
      },
      async getAllAsync(source, parameters) {
        checkStatement(source);
        return selectRows(database, source, parameters);
      },
      closeAsync: async () => {
        isOpen = false;
        this.openConnectionCount -= 1;
      },
    };
  };

  deleteDatabase = async (name: string) => {
    this.databases.delete(name);
  };

  /** Frees SQLite's memory, which garbage collection does not. */
  deleteDatabases() {
    for (const database of this.databases.values()) database.close();
    this.databases.clear();
  }
}
