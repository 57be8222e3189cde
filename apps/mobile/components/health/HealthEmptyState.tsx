import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLogActions } from '@/hooks/useLogActions';

export function HealthEmptyState({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean;
  onClearFilter: () => void;
}): ReactElement {
  const { logHealthEvent } = useLogActions();
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title="Nothing matches"
        message="Try another word, horse or type."
        action={{ variant: 'tonal', label: 'Clear filters', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="heart-pulse"
      title="No health events yet"
      message="Log the last farrier visit or vaccine, and Hoofnote works out when the next is due."
      action={{ icon: 'plus', label: 'Log the first one', onPress: logHealthEvent }}
    />
  );
}
