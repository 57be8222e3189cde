import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useHorses } from '@/hooks/useHorses';
import { useLogActions } from '@/hooks/useLogActions';

export function NoHorsesState(): ReactElement {
  const { addHorse } = useLogActions();
  const hasArchivedHorses = useHorses().allHorses.length > 0;
  return (
    <EmptyState
      icon="horse"
      title="Who’s in your barn?"
      message="A name is all you need. Hoofnote then keeps track of what’s due and when."
      action={{
        icon: 'plus',
        label: hasArchivedHorses ? 'Add a horse' : 'Add your first horse',
        onPress: addHorse,
      }}
    />
  );
}
