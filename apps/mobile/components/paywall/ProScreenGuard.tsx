import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { type ProFeature, ROUTES } from '@/constants/routes';
import { usePlan } from '@/hooks/usePlan';

interface ProScreenGuardProps {
  feature: ProFeature;
  title: string;
  /** What the feature offers. */
  message: string;
  children: ReactElement;
}

/** Shows a lock in place of `children` on the free plan, since a link can open any screen. */
export function ProScreenGuard({ feature, title, message, children }: ProScreenGuardProps): ReactElement {
  if (usePlan().isPro) return children;
  return (
    <PlaceholderScreen title={title}>
      <EmptyState
        icon="lock"
        tone="warning"
        title="Part of Pro"
        message={message}
        action={{
          label: 'See Pro plans',
          onPress: () => router.navigate(ROUTES.paywall({ reason: feature })),
        }}
      />
    </PlaceholderScreen>
  );
}
