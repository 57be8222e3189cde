import { getGroupTitle } from '@hoofnote/domain/dueGroups';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DueActions } from '@/components/due/DueActions';
import { DueItemCard } from '@/components/due/DueItemCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { useDueItems } from '@/hooks/useDueItems';

/** Opened by a reminder. */
export default function DueItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, dueItems } = useDueItems();
  const item = dueItems.find((candidate) => candidate.id === id);

  if (!item) {
    return (
      <PlaceholderScreen title="Reminder" query={query}>
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title="No longer due"
          message="This has been done or removed."
          action={{
            variant: 'tonal',
            label: 'See what’s next',
            onPress: () => router.dismissTo(ROUTES.dashboard),
          }}
        />
      </PlaceholderScreen>
    );
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={getGroupTitle([item])} />}
      footer={<DueActions items={[item]} />}
    >
      <DueItemCard item={item} />
    </ScrollScreen>
  );
}
