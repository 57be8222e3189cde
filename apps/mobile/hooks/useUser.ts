import type { User } from '@hoofnote/domain/records';

import { useAppSelector } from './useStore';

/** For screens that require an account. */
export function useUser(): User {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error('useUser requires a signed-in session.');
  return user;
}
