export const RECORD_PATHS = {
  horse: '/horses/{id}',
  provider: '/providers/{id}',
  ride: '/rides/{id}',
  healthEvent: '/health-events/{id}',
} as const;
