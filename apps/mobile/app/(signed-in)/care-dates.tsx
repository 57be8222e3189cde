import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CareDatesForm } from '@/components/horses/care/CareDatesForm';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { useFirstValue } from '@/hooks/useFirstValue';
import { useListHorsesQuery } from '@/store/queries/recordQueries';

export default function CareDatesScreen(): ReactElement {
  const { horseId } = useLocalSearchParams<{ horseId?: string }>();
  const query = useListHorsesQuery();
  const horse = useFirstValue(query.data?.find(({ id }) => id === horseId));
  if (horse) return <CareDatesForm horse={horse} />;
  // The horse was saved a moment ago, so the cached list lacks it until the refetch ends.
  return <PlaceholderScreen title="Last care dates" query={{ ...query, isLoading: query.isFetching }} />;
}
