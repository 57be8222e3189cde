import type { AnyRecord } from '@hoofnote/domain/records';
import { act } from '@testing-library/react-native';

import { writeAppState } from '@/lib/database/appState';

import { buildResponse } from './fakes/responses';
import { createPhone, type Phone } from './phone';
import { advanceTime } from './renderApp';

/** A phone that has synced one horse. */
export async function createSyncedPhone() {
  const phone = await createPhone();
  await writeAppState(phone.database, 'cursor', 'cursor');
  return { ...phone, horseId: await phone.addRecord('horse') };
}

export function buildPageResponse({ user }: Phone, fields: Record<string, unknown> = {}) {
  const records = { horses: [], rides: [], healthEvents: [], providers: [] };
  const position = { cursor: 'cursor', hasMore: false, progress: 1 };
  return buildResponse({ ...records, ...position, user, serverTime: new Date(), ...fields });
}

export async function acceptRecord(request: Request) {
  return buildResponse({ ...((await request.json()) as AnyRecord), deleted: false });
}

/** A response that arrives when the test says so. */
export function createPendingResponse() {
  let resolveResponse: (response: Response) => void;
  const promise = new Promise<Response>((resolve) => (resolveResponse = resolve));
  async function deliver(response: Response) {
    resolveResponse(response);
    await advanceTime();
  }
  return { promise, deliver };
}

export async function changeConnectivity(phone: Phone, isOnline: boolean) {
  act(() => phone.setOnline(isOnline));
  await advanceTime();
}
