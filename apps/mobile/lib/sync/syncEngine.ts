import { ApiError } from '@hoofnote/api-client';
import { RECORD_TYPES, type RecordType } from '@hoofnote/domain/records';

import { readAppState } from '../database/appState';
import { clearRefusals, getNextEntry, type OutboxEntry } from '../database/outbox';
import { getRetryDelayMs } from './backoff';
import { pullPage } from './pull';
import { isHorseDelete, pushEntry } from './push';
import type { SyncContext } from './syncContext';

export type SyncStatus =
  /** `progress` runs from 0 to 1 while a download takes several pages. */
  | { phase: 'syncing'; progress: number | null }
  | { phase: 'idle' | 'unreachable' | 'storageFailed' | 'sessionExpired' | 'accountDeleted' };

export interface SyncObserver {
  onStatus(status: SyncStatus): void;
  /** The outbox, the user, or records of `changedTypes` changed in the database. */
  onChange(changedTypes: RecordType[]): void;
}

function getFailureStatus(error: unknown): SyncStatus {
  if (!(error instanceof ApiError)) return { phase: 'storageFailed' };
  const { kind } = error.failure;
  return { phase: kind === 'sessionExpired' || kind === 'accountDeleted' ? kind : 'unreachable' };
}

function listChangedTypes(entry: OutboxEntry): RecordType[] {
  if (isHorseDelete(entry)) return [...RECORD_TYPES];
  return entry.target === 'setting' ? [] : [entry.target];
}

/** Pushes the outbox and pulls changes, one request at a time, and retries with backoff. */
export class SyncEngine {
  private activeRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  /** True at the start, because a new version of the app or of the server may accept what was refused. */
  private shouldRetryRefusals = true;
  private hasPulledInRun = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly observer: SyncObserver,
  ) {}

  /** Resolves when a run that covers this request has ended. Failures are reported as a status. */
  requestSync(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    clearTimeout(this.retryTimer);
    this.isRequested = true;
    this.activeRun ??= this.run();
    return this.activeRun;
  }

  /** Sends refused entries again once the server answers. Until then they keep their reason. */
  retryRefusals(): Promise<void> {
    this.shouldRetryRefusals = true;
    return this.requestSync();
  }

  /** No request starts after this call. One in flight is safe to abandon, since its entry stays queued. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<void> {
    this.observer.onStatus({ phase: 'syncing', progress: null });
    this.hasPulledInRun = false;
    let status: SyncStatus;
    // A request made during a failing round, such as on reconnect, gets its own round without the backoff.
    do {
      this.isRequested = false;
      status = await this.runRound();
    } while (this.isRequested && !this.isStopped);
    this.activeRun = null;
    if (this.isStopped) return;
    if (status.phase === 'unreachable' || status.phase === 'storageFailed') this.scheduleRetry();
    this.observer.onStatus(status);
  }

  /** One page per round, so that a save made during a long download is uploaded between two pages. */
  private async runRound(): Promise<SyncStatus> {
    try {
      await this.pushOutbox();
      if (!this.isStopped) await this.pullNextPage();
      this.failureCount = 0;
      return { phase: 'idle' };
    } catch (error) {
      return getFailureStatus(error);
    }
  }

  private async pushOutbox(): Promise<void> {
    const { database } = this.context;
    if (await readAppState(database, 'isReconciling')) return;
    let entry = await getNextEntry(database);
    while (entry && !this.isStopped) {
      // A restored server would cascade to children that have since moved. Only a pull reveals the restore.
      if (isHorseDelete(entry) && !this.hasPulledInRun) return;
      await pushEntry(this.context, entry);
      this.observer.onChange(listChangedTypes(entry));
      entry = await getNextEntry(database);
    }
  }

  private async pullNextPage(): Promise<void> {
    const { changedTypes, hasMore, progress } = await pullPage(this.context);
    this.hasPulledInRun = true;
    this.observer.onChange(changedTypes);
    if (hasMore) this.observer.onStatus({ phase: 'syncing', progress });
    if (this.shouldRetryRefusals) await clearRefusals(this.context.database);
    this.shouldRetryRefusals = false;
    // A page can unblock entries, by a delete that frees a slot or by an upgrade.
    if (hasMore || (await getNextEntry(this.context.database))) this.isRequested = true;
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.requestSync(), getRetryDelayMs(this.failureCount));
  }
}
