import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HorseForm } from '@/components/horses/HorseForm';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { useFirstValue } from '@/hooks/useFirstValue';
import { useHorses } from '@/hooks/useHorses';

export default function HorseFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { query, allHorses } = useHorses();
  const horse = useFirstValue(allHorses.find((candidate) => candidate.id === id));
  if (id && !horse) return <PlaceholderScreen title="Edit horse" query={query} />;
  return <HorseForm horse={horse ?? null} />;
}
