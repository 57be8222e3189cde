/** An account on the temporary API, which tests fill and inspect over HTTP as another device would. */
import { randomUUID } from 'node:crypto';

import {
  type ApiClient,
  type components,
  createApiClient,
  RECORD_PATHS,
  sendRequest,
} from '@hoofnote/api-client';
import type { AnyRecord, RecordFields, RecordType } from '@hoofnote/domain/records';
import { buildRecord } from '@hoofnote/domain/testing/factories';

type Session = components['schemas']['Session'];
type SyncPage = components['schemas']['SyncPage'];

export const TEST_PASSWORD = 'correct horse battery';

export function getTestApiUrl(): string {
  const url = process.env.TEST_API_URL;
  if (!url) throw new Error('TEST_API_URL is not set by the global setup.');
  return url;
}

export class TestAccount {
  readonly api: ApiClient;
  readonly email: string;
  readonly password = TEST_PASSWORD;

  private constructor(
    readonly session: Session,
    readonly apiUrl: string,
  ) {
    this.api = createApiClient({ baseUrl: apiUrl, fetch, token: session.token });
    this.email = session.user.email;
  }

  static async create({ isPro = false, apiUrl = getTestApiUrl() } = {}): Promise<TestAccount> {
    const body = { email: `rider-${randomUUID().slice(0, 8)}@example.com`, password: TEST_PASSWORD };
    const api = createApiClient({ baseUrl: apiUrl, fetch });
    const account = new TestAccount(
      await sendRequest((signal) => api.POST('/auth/signup', { body, signal })),
      apiUrl,
    );
    if (isPro) await account.purchasePro();
    return account;
  }

  /** Starts another session, as signing in on another phone does. */
  async signInAgain(): Promise<TestAccount> {
    const body = { email: this.email, password: this.password };
    return new TestAccount(
      await sendRequest((signal) => this.api.POST('/auth/login', { body, signal })),
      this.apiUrl,
    );
  }

  async purchasePro(): Promise<void> {
    const body = { productId: 'pro_annual', receipt: `dev:${randomUUID()}` } as const;
    await sendRequest((signal) => this.api.POST('/entitlements/verify', { body, signal }));
  }

  /** Creates a record, or overwrites the one with `fields.id`, and returns its id. */
  async putRecord<Type extends RecordType>(
    type: Type,
    fields: Partial<RecordFields<Type> & { id: string }> = {},
  ): Promise<string> {
    const body: AnyRecord = buildRecord(type, fields);
    const path = RECORD_PATHS[type as RecordType];
    await sendRequest<unknown>((signal) =>
      this.api.PUT(path, { params: { path: { id: body.id } }, body, signal }),
    );
    return body.id;
  }

  async deleteRecord(type: RecordType, id: string): Promise<void> {
    await sendRequest((signal) => this.api.DELETE(RECORD_PATHS[type], { params: { path: { id } }, signal }));
  }

  pullAll(): Promise<SyncPage> {
    return sendRequest((signal) => this.api.GET('/sync', { params: { query: { limit: 5000 } }, signal }));
  }
}
