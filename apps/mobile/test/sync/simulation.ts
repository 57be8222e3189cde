/** Three phones that act at random on one account, and a log of what their users did. */
import type { AnyRecord, RecordType } from '@hoofnote/domain/records';

import { writeAppState } from '@/lib/database/appState';
import { selectEntries } from '@/lib/database/outbox';
import { PlanLimitError } from '@/lib/database/planUsage';

import type { Device } from './device';
import { type DedicatedApi, HOUR_MS, type TestAccount } from './support';

/** One save. Its unique `label` is stored in the record, so the final state shows which save won. */
export interface Write {
  label: string;
  id: string;
  horseId: string | null;
  /** The label that the record had on the phone before this save. */
  baseLabel: string | null;
  isDiscarded: boolean;
}

/** Returns one of `options`, or undefined if there are none. */
export type Choose = <Option>(options: readonly Option[]) => Option;

const CHILD_TYPES = ['ride', 'healthEvent'] as const;
const EDITED_TYPES = ['horse', 'provider', 'ride', 'ride', 'healthEvent', 'healthEvent'] as const;
const CLOCK_SKEWS_MS = [0, 120_000, -120_000, HOUR_MS, -HOUR_MS, 12 * HOUR_MS, -48 * HOUR_MS];
/** Text that the API refuses. */
const INVALID_SUFFIX = '!'.repeat(10_001);

export function getLabel(record: AnyRecord): string {
  return ('notes' in record ? record.notes : record.feed) ?? '';
}

export class Simulation {
  readonly writes: Write[] = [];
  readonly deletedIds = new Set<string>();

  constructor(
    private readonly api: DedicatedApi,
    private readonly account: TestAccount,
    private readonly choose: Choose,
  ) {}

  /** Repeats weight the choice. */
  async runStep(device: Device) {
    const { network } = device;
    await this.choose<() => unknown>([
      ...Array.from({ length: 11 }, () => () => this.changeRecord(device)),
      ...Array.from({ length: 4 }, () => () => device.sync()),
      () => this.syncWithFault(device),
      () => this.syncWithFault(device),
      () => (network.isOnline = !network.isOnline),
      () => (device.clockSkewMs = this.choose(CLOCK_SKEWS_MS)),
      () => this.restart(device),
      () => this.changePlan(),
      () => this.discardRefusedWrite(device),
    ])();
  }

  async createRecord(device: Device, type: RecordType) {
    const horse = type === 'horse' || type === 'provider' ? null : await this.chooseRecord(device, 'horse');
    if (horse === undefined) return;
    const { label, fields } = this.buildFields(type, horse?.id);
    try {
      const id = await device.createRecord(type, fields);
      this.writes.push({ label, id, horseId: horse?.id ?? null, baseLabel: null, isDiscarded: false });
    } catch (error) {
      if (!(error instanceof PlanLimitError)) throw error;
    }
  }

  /** Marks the saves that the user gave up, which the server then need not have. */
  async discardRefusedWrite(device: Device) {
    const refusedWrite = this.choose(await device.listRefusedWrites());
    if (!refusedWrite) return;
    const labelsBefore = await this.listPendingLabels(device);
    await device.discardWrites(refusedWrite.target, refusedWrite.targetId);
    const labelsAfter = await this.listPendingLabels(device);
    for (const write of this.writes) {
      write.isDiscarded ||= labelsBefore.includes(write.label) && !labelsAfter.includes(write.label);
    }
  }

  private changeRecord(device: Device) {
    const type = this.choose(EDITED_TYPES);
    return this.choose([
      () => this.createRecord(device, 'horse'),
      () => this.createRecord(device, type),
      () => this.createRecord(device, type),
      () => this.updateRecord(device, type, false),
      () => this.updateRecord(device, type, false),
      () => this.updateRecord(device, type, false),
      () => this.updateRecord(device, this.choose(CHILD_TYPES), true),
      () => this.updateRecord(device, this.choose(CHILD_TYPES), true),
      () => this.deleteRecord(device, this.choose(['horse', type])),
    ])();
  }

  private async updateRecord(device: Device, type: RecordType, isMove: boolean) {
    const record = await this.chooseRecord(device, type);
    if (!record) return;
    const newHorse = isMove ? await this.chooseRecord(device, 'horse') : undefined;
    const { label, fields } = this.buildFields(type, newHorse?.id);
    await device.updateRecord(type, record.id, fields);
    const horseId = newHorse?.id ?? ('horseId' in record ? record.horseId : null);
    this.writes.push({ label, id: record.id, horseId, baseLabel: getLabel(record), isDiscarded: false });
  }

  private async deleteRecord(device: Device, type: RecordType) {
    const record = await this.chooseRecord(device, type);
    if (!record) return;
    await device.deleteRecord(type, record.id);
    this.deletedIds.add(record.id);
  }

  private async syncWithFault(device: Device) {
    const { network } = device;
    const pattern = this.choose([/^PUT/, /^PUT/, /^DELETE/, /^GET/]);
    this.choose([
      () => network.loseNextResponse(pattern),
      () => network.loseNextResponse(pattern),
      () => network.runDuringNext(pattern, () => this.changeRecord(device)),
      () => network.runDuringNext(pattern, () => device.restart()),
    ])();
    network.pageSize = this.choose([2, 1_000, 1_000]);
    await device.sync();
  }

  /** One restart in three follows a migration that reset the cursor. */
  private async restart(device: Device) {
    await device.restart();
    if (this.choose([true, false, false])) await writeAppState(device.database, 'cursor', null);
  }

  /** Pro starts, lapses now, or lapsed too long ago for its grace period. */
  private changePlan() {
    const lapseAge = this.choose([null, '0 days', '31 days']);
    if (!lapseAge) return this.account.purchasePro();
    return this.api.runSql(
      `UPDATE users SET pro_expires_at = now() - interval '${lapseAge}' WHERE id = '${this.account.session.user.id}'`,
    );
  }

  private buildFields(type: RecordType, horseId: string | undefined) {
    const isInvalid = this.writes.length > 3 && this.choose([...Array(10).keys()]) === 0;
    const label = `${this.writes.length}${isInvalid ? INVALID_SUFFIX : ''}`;
    return { label, fields: { [type === 'horse' ? 'feed' : 'notes']: label, ...(horseId && { horseId }) } };
  }

  /** Sorts by label, because ids differ between two runs of one seed. */
  private async chooseRecord(device: Device, type: RecordType): Promise<AnyRecord | undefined> {
    const records = await device.listRecords(type);
    return this.choose(records.sort((a, b) => parseInt(getLabel(a)) - parseInt(getLabel(b))));
  }

  private async listPendingLabels(device: Device) {
    const entries = await selectEntries(device.database, 'WHERE payload IS NOT NULL');
    return entries.map((entry) => getLabel(entry.payload as AnyRecord));
  }
}
