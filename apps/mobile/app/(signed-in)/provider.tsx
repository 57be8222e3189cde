import { PROVIDER_ROLE_LABELS } from '@hoofnote/domain/labels';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { buildTimelineSections } from '@/components/health/buildTimelineSections';
import { ProviderContactCard } from '@/components/providers/ProviderContactCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ROUTES } from '@/constants/routes';
import { useProviderScreen } from '@/hooks/useProviderScreen';

export default function ProviderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, provider, events, loadMore } = useProviderScreen(id);
  if (!provider) return <PlaceholderScreen title="Provider" query={query} />;

  const editButton = (
    <Button
      variant="header"
      shape="circle"
      icon="pencil-outline"
      label="Edit provider"
      onPress={() => router.navigate(ROUTES.providerForm({ id }))}
    />
  );
  return (
    <ListScreen
      header={
        <ScreenHeader
          title={provider.name}
          subtitle={PROVIDER_ROLE_LABELS[provider.role]}
          actions={editButton}
        />
      }
      query={query}
      items={buildTimelineSections(events)}
      onEndReached={loadMore}
      empty={
        <EmptyState
          icon="clipboard-text-outline"
          title="No visits yet"
          message="Choose them as the provider when you log a health event."
        />
      }
    >
      <ProviderContactCard provider={provider} />
    </ListScreen>
  );
}
