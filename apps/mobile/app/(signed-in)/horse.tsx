import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HorseDetail } from '@/components/horses/detail/HorseDetail';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { useHorse } from '@/hooks/useHorse';

export default function HorseScreen(): ReactElement {
  const { query, horse } = useHorse(useLocalSearchParams<{ id?: string }>().id);
  return horse ? (
    <HorseDetail key={horse.id} horse={horse} />
  ) : (
    <PlaceholderScreen title="Horse" query={query} />
  );
}
