import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProviderForm } from '@/components/providers/ProviderForm';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import type { ProviderFormParams } from '@/constants/routes';
import { useFirstValue } from '@/hooks/useFirstValue';
import { useProviders } from '@/hooks/useProviders';

export default function ProviderFormScreen(): ReactElement {
  const params = useLocalSearchParams<ProviderFormParams>();
  const { query, providers } = useProviders();
  const provider = useFirstValue(providers.find(({ id }) => id === params.id));
  if (params.id && !provider) return <PlaceholderScreen title="Edit provider" query={query} />;
  return <ProviderForm provider={provider ?? null} params={params} />;
}
