export { type ApiClient, createApiClient, sendRequest } from './client';
export { ApiError, type ApiFailure, type ErrorCode } from './failure';
export type { components, paths } from './schema.generated';
export { RECORD_PATHS } from './recordPaths';
