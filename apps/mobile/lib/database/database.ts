import { Mutex } from 'async-mutex';

/** Random ids spread a sync page over the whole index, which the default cache of 2 MB cannot hold. */
const PAGE_CACHE_KIB = 16_384;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Runs statements, either in a transaction or each on its own. */
export interface Sql {
  query<Row = never>(source: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** Serializes access to one connection, because overlapping transactions would share its state. */
export class Database implements Sql {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqliteConnection) {}

  query<Row = never>(source: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.getAllAsync<Row>(source, parameters));
  }

  /** `operation` must use its `transaction` argument: a call on the database itself would deadlock. */
  runTransaction<Result>(operation: (transaction: Sql) => Promise<Result>): Promise<Result> {
    const transaction: Sql = {
      query: (source, parameters = []) => this.connection.getAllAsync(source, parameters),
    };
    return this.runAtomically(() => operation(transaction));
  }

  /** Applies the `migrations` that the file lacks, each with its version number or not at all. */
  async migrate(migrations: readonly string[]): Promise<void> {
    await this.query('PRAGMA journal_mode = WAL');
    await this.query(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    const [row] = await this.query<{ user_version: number }>('PRAGMA user_version');
    for (const [index, script] of migrations.entries()) {
      if (index < (row?.user_version ?? 0)) continue;
      await this.runAtomically(() =>
        this.connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.closeAsync());
  }

  private runAtomically<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.connection.execAsync('BEGIN');
      try {
        const result = await operation();
        await this.connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and this failure would hide the cause.
        await this.connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
