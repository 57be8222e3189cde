import type { components } from './schema.generated';

type ErrorBody = components['schemas']['Error'];
export type ErrorCode = ErrorBody['code'];

/** The tag decides what the caller does: retry, show Sign in, erase, correct the clock, or give up. */
export type ApiFailure =
  | { kind: 'unreachable' }
  | { kind: 'unavailable'; code?: ErrorCode }
  | { kind: 'sessionExpired' }
  | { kind: 'accountDeleted' }
  | { kind: 'clockSkew'; serverTime: string }
  | { kind: 'refused'; code: ErrorCode; fieldNames: string[] };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
  }
}

/** A response without a contract `code` comes from a proxy, and says nothing final about the request. */
export function classifyErrorResponse(status: number, body: unknown): ApiFailure {
  const { code, serverTime, fieldErrors = {} } = (body ?? {}) as Partial<ErrorBody>;
  if (status === 413) return { kind: 'refused', code: 'payload_too_large', fieldNames: [] };
  if (!code || status === 429 || status >= 500) return { kind: 'unavailable', code };
  if (code === 'invalid_token') return { kind: 'sessionExpired' };
  if (code === 'account_deleted') return { kind: 'accountDeleted' };
  if (code === 'clock_skew' && serverTime) return { kind: 'clockSkew', serverTime };
  return { kind: 'refused', code, fieldNames: Object.keys(fieldErrors) };
}
