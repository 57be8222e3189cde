import { PROVIDER_ROLE_LABELS, PROVIDER_ROLES } from '@hoofnote/domain/labels';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProviderRow } from '@/components/providers/ProviderRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildSectionItems } from '@/components/ui/listItems';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ROUTES } from '@/constants/routes';
import { useProviders } from '@/hooks/useProviders';

export default function ProvidersScreen(): ReactElement {
  const { query, providers } = useProviders();
  const items = PROVIDER_ROLES.flatMap((role) => {
    const rows = providers.filter((provider) => provider.role === role);
    const heading = rows.length > 0 ? { title: PROVIDER_ROLE_LABELS[role] } : null;
    return buildSectionItems(role, heading, rows, (provider) => <ProviderRow provider={provider} />);
  });
  return (
    <ListScreen
      header={<ScreenHeader title="Providers" />}
      footer={
        <Button icon="plus" label="Add provider" onPress={() => router.navigate(ROUTES.providerForm())} />
      }
      query={query}
      items={items}
      empty={
        <EmptyState
          icon="account-group-outline"
          title="Who looks after your horses?"
          message="Start with your vet, so that the Emergency Card can call them in one tap."
        />
      }
    />
  );
}
