import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NoHorsesState } from '@/components/horses/NoHorsesState';
import { RideForm } from '@/components/rides/RideForm';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import type { RideFormParams } from '@/constants/routes';
import { useRideFormScreen } from '@/hooks/useRideFormScreen';

export default function RideFormScreen(): ReactElement {
  const params = useLocalSearchParams<RideFormParams>();
  const { query, draft } = useRideFormScreen(params);
  if (draft) return <RideForm {...draft} />;
  if (params.id) return <PlaceholderScreen title="Edit ride" query={query} />;
  return (
    <PlaceholderScreen title="Log ride" query={query}>
      <NoHorsesState />
    </PlaceholderScreen>
  );
}
