import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HorseForm } from '@/components/horses/form/HorseForm';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { useFirstValue } from '@/hooks/useFirstValue';
import { useHorse } from '@/hooks/useHorse';

export default function HorseFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { query, horse } = useHorse(id);
  const initialHorse = useFirstValue(horse);
  if (id && !initialHorse) return <PlaceholderScreen title="Edit horse" query={query} />;
  return <HorseForm horse={initialHorse ?? null} />;
}
