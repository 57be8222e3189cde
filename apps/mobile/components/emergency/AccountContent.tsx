import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';

/** Renders `children` only for a signed-in account. If its data makes them throw, the first aid stays. */
export function AccountContent({ children }: { children: ReactNode }): ReactElement | null {
  return useIsSignedIn() ? <ErrorBoundary renderFallback={() => null}>{children}</ErrorBoundary> : null;
}
