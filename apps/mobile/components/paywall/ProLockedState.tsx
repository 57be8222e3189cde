import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { type ProFeature, ROUTES } from '@/constants/routes';

export interface ProLockedStateProps {
  feature: ProFeature;
  /** What the feature offers. */
  message: string;
}

export function ProLockedState({ feature, message }: ProLockedStateProps): ReactElement {
  return (
    <EmptyState
      icon="lock"
      tone="warning"
      title="Part of Pro"
      message={message}
      action={{ label: 'Go Pro', onPress: () => router.navigate(ROUTES.paywall({ reason: feature })) }}
    />
  );
}
