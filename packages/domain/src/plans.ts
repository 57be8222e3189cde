import type { User } from './records';

export const FREE_LIMITS = { horse: 2, ride: 15, healthEvent: 10 } as const;
export type LimitedType = keyof typeof FREE_LIMITS;

/** Reads `proExpiresAt`, not `plan`, so that Pro also ends on a phone that is offline. */
export function isPro(user: Pick<User, 'proExpiresAt'>, now: Date): boolean {
  return user.proExpiresAt !== null && new Date(user.proExpiresAt) > now;
}
