import { ApiError, type ErrorCode } from '@hoofnote/api-client';

import { RecordNotFoundError } from '../database/changes';

/** The code with which the server answered, or undefined for any other `error`. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ApiError && 'code' in error.failure ? error.failure.code : undefined;
}

/** Words a failed request or save for the user. */
export function describeFailure(error: unknown): string {
  if (error instanceof RecordNotFoundError) return 'This was deleted on another phone, so it can’t be saved.';
  if (!(error instanceof ApiError))
    return 'Couldn’t save on this phone. Check that it has free space, then try again.';
  if (error.failure.kind === 'unreachable') return 'No connection. Check your signal and try again.';
  if (getErrorCode(error) === 'rate_limited') return 'Too many tries. Wait a while, then try again.';
  return 'Something went wrong on our side. Try again later.';
}
