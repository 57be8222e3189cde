import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HealthEventForm } from '@/components/healthEventForm/HealthEventForm';
import { NoHorsesState } from '@/components/horses/NoHorsesState';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import type { HealthEventFormParams } from '@/constants/routes';
import { useHealthEventFormScreen } from '@/hooks/useHealthEventFormScreen';

export default function HealthEventFormScreen(): ReactElement {
  const params = useLocalSearchParams<HealthEventFormParams>();
  const { query, draft } = useHealthEventFormScreen(params);
  if (draft) return <HealthEventForm {...draft} />;
  return (
    <PlaceholderScreen title={params.id ? 'Edit health event' : 'Log health event'} query={query}>
      {params.id ? undefined : <NoHorsesState />}
    </PlaceholderScreen>
  );
}
