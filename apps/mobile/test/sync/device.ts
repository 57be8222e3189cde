/** A phone without screens: the real database and sync engine, with a network and a clock that a test controls. */
import { randomUUID } from 'node:crypto';

import { createApiClient } from '@hoofnote/api-client';
import { type AnyRecord, RECORD_TYPES, type RecordFields, type RecordType } from '@hoofnote/domain/records';
import { buildFields } from '@hoofnote/domain/testing/factories';

import { getDatabaseName, openAccountDatabase } from '@/lib/database/accountDatabase';
import { type RecordChange, saveChanges } from '@/lib/database/changes';
import type { Database } from '@/lib/database/database';
import { buildSelectList, getRecord, queryRecords, TABLE_NAMES } from '@/lib/database/recordTables';
import { discardWrites, getOutboxSummary, listRefusedWrites } from '@/lib/database/refusals';
import { storeServerUser } from '@/lib/database/user';
import { SyncEngine, type SyncStatus } from '@/lib/sync/syncEngine';
import { createSyncTransport } from '@/lib/sync/transport';

import type { TestAccount } from '../../../../scripts/testAccount';
import { FakeDisk } from '../fakes/sqlite';
import { Network } from './network';

export class Device {
  readonly disk = new FakeDisk();
  readonly network = new Network();
  readonly statuses: SyncStatus[] = [];
  /** How far the phone's clock is ahead. */
  clockSkewMs = 0;
  database!: Database;
  engine!: SyncEngine;

  private constructor(
    private readonly apiUrl: string,
    private session: TestAccount['session'],
  ) {}

  /** Signs in to `account`, without syncing. */
  static async create(account: TestAccount): Promise<Device> {
    const device = new Device(account.apiUrl, account.session);
    await device.signIn(account.session);
    return device;
  }

  get phase() {
    return this.statuses.at(-1)?.phase;
  }

  async signIn(session: TestAccount['session']) {
    this.session = session;
    await this.restart();
    await storeServerUser(this.database, session.user);
  }

  /** Keeps only what is on the disk. */
  async restart() {
    if (this.disk.databases.has(getDatabaseName(this.session.user.id))) await this.stop();
    this.database = await openAccountDatabase(this.disk, this.session.user.id);
    const api = createApiClient({
      baseUrl: this.apiUrl,
      fetch: this.network.fetch,
      token: this.session.token,
    });
    this.engine = new SyncEngine(
      {
        database: this.database,
        transport: createSyncTransport(() => api),
        getDeviceTime: () => this.getTime(),
        createId: randomUUID,
      },
      { onStatus: (status) => this.statuses.push(status), onChange: () => undefined },
    );
  }

  async stop() {
    this.engine.stop();
    await this.database.close();
  }

  sync() {
    return this.engine.requestSync();
  }

  async createRecord<Type extends RecordType>(type: Type, fields: Partial<RecordFields<Type>> = {}) {
    const id = randomUUID();
    await this.saveChange({ action: 'create', type, id, fields: buildFields(type, fields) } as RecordChange);
    return id;
  }

  updateRecord<Type extends RecordType>(type: Type, id: string, fields: Partial<RecordFields<Type>>) {
    return this.saveChange({ action: 'update', type, id, fields } as RecordChange);
  }

  deleteRecord(type: RecordType, id: string) {
    return this.saveChange({ action: 'delete', type, id });
  }

  discardWrites(target: RecordType | 'setting', targetId: string) {
    return discardWrites(this.database, { target, targetId });
  }

  getRecord<Type extends RecordType>(type: Type, id: string) {
    return getRecord(this.database, type, id);
  }

  listRecords(type: RecordType) {
    return queryRecords<AnyRecord>(
      this.database,
      `SELECT ${buildSelectList(type)} FROM ${TABLE_NAMES[type]}`,
    );
  }

  async getRecordsById() {
    const records = await Promise.all(RECORD_TYPES.map((type) => this.listRecords(type)));
    return Object.fromEntries(records.flat().map((record) => [record.id, record]));
  }

  getOutboxSummary() {
    return getOutboxSummary(this.database);
  }

  listRefusedWrites() {
    return listRefusedWrites(this.database);
  }

  private getTime() {
    return new Date(Date.now() + this.clockSkewMs);
  }

  private saveChange(change: RecordChange) {
    return saveChanges(this.database, [change], this.getTime());
  }
}
