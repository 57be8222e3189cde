import type { ErrorCode } from '@hoofnote/api-client';

const REASONS: Partial<Record<ErrorCode, string>> = {
  payload_too_large: 'it’s larger than 10 MB',
  storage_limit_reached: 'your account’s storage is full',
  pro_required: 'your Pro plan has ended',
  unsupported_file: 'the file couldn’t be read',
};

/** Words why `subject`, such as "This photo", has no copy on the server. */
export function describeUploadRefusal(subject: string, refusal: ErrorCode): string {
  return `${subject} is only on this phone, because ${REASONS[refusal] ?? 'it wasn’t accepted for backup'}.`;
}
