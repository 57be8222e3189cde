import type { ReactElement } from 'react';

import { NoHorsesState } from '@/components/horses/NoHorsesState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHorses } from '@/hooks/useHorses';
import { useLogActions } from '@/hooks/useLogActions';

export function NoRidesState(): ReactElement {
  const { logRide } = useLogActions();
  if (useHorses().activeHorses.length === 0) return <NoHorsesState />;
  return (
    <EmptyState
      icon="horse-human"
      title="No rides yet"
      message="Note what you worked on and how it went, and watch it add up week by week."
      action={{ icon: 'plus', label: 'Log your first ride', onPress: logRide }}
    />
  );
}
