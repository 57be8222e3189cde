import type { ReactElement } from 'react';

import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { usePlan } from '@/hooks/usePlan';

import { ProLockedState, type ProLockedStateProps } from './ProLockedState';

interface ProScreenGuardProps extends ProLockedStateProps {
  title: string;
  children: ReactElement;
}

/** Shows a lock in place of `children` on the free plan, since a link can open any screen. */
export function ProScreenGuard({ feature, title, message, children }: ProScreenGuardProps): ReactElement {
  if (usePlan().isPro) return children;
  return (
    <PlaceholderScreen title={title}>
      <ProLockedState feature={feature} message={message} />
    </PlaceholderScreen>
  );
}
