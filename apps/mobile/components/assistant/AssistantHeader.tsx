import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { EmergencyShortcuts } from './EmergencyShortcuts';

export function AssistantHeader({
  subtitle,
  actions,
}: {
  subtitle?: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <ScreenHeader title="Assistant" subtitle={subtitle} actions={actions}>
      <EmergencyShortcuts />
    </ScreenHeader>
  );
}
