import { ApiError } from '@hoofnote/api-client';
import type { RecordType } from '@hoofnote/domain/records';

import { getNextEntry } from '../database/outbox';
import { getRetryDelayMs } from './backoff';
import { pullPage } from './pull';
import { pushEntry } from './push';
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

/** Pushes the outbox and pulls changes, one request at a time, and retries with backoff. */
export class SyncEngine {
  private activeRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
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

  /** No request starts after this call. One in flight is safe to abandon, since its entry stays queued. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<void> {
    this.observer.onStatus({ phase: 'syncing', progress: null });
    let status: SyncStatus = { phase: 'idle' };
    try {
      while (this.isRequested && !this.isStopped) {
        this.isRequested = false;
        await this.pushOutbox();
        if (!this.isStopped) await this.pullNextPage();
      }
      this.failureCount = 0;
    } catch (error) {
      status = getFailureStatus(error);
    }
    this.activeRun = null;
    if (this.isStopped) return;
    if (status.phase === 'unreachable' || status.phase === 'storageFailed') this.scheduleRetry();
    this.observer.onStatus(status);
  }

  private async pushOutbox(): Promise<void> {
    let entry = await getNextEntry(this.context.database);
    while (entry && !this.isStopped) {
      await pushEntry(this.context, entry);
      this.observer.onChange(entry.target === 'setting' ? [] : [entry.target]);
      entry = await getNextEntry(this.context.database);
    }
  }

  /** One page per round, so that a save made during a long download is uploaded between two pages. */
  private async pullNextPage(): Promise<void> {
    const { changedTypes, hasMore, progress } = await pullPage(this.context);
    this.observer.onChange(changedTypes);
    if (hasMore) this.observer.onStatus({ phase: 'syncing', progress });
    // A page can unblock entries, by a delete that frees a slot or by an upgrade.
    if (hasMore || (await getNextEntry(this.context.database))) this.isRequested = true;
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.requestSync(), getRetryDelayMs(this.failureCount));
  }
}
