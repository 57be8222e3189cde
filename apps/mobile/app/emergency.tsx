import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmergencyCard } from '@/components/emergency/EmergencyCard';
import { ROUTES } from '@/constants/routes';
import { goBack } from '@/hooks/goBack';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useLocale } from '@/hooks/useLocale';
import { useAppSelector } from '@/hooks/useStore';

/** Outside both route groups, because it also opens from Sign in. */
export default function EmergencyScreen(): ReactElement {
  const { sectionId } = useLocalSearchParams<{ sectionId?: string }>();
  const isSignedIn = useIsSignedIn();
  const userUnits = useAppSelector((state) => state.session.user?.units);
  const localeUnits = useLocale().units;
  return (
    <EmergencyCard
      key={sectionId}
      units={isSignedIn && userUnits ? userUnits : localeUnits}
      sectionId={sectionId}
      canNavigate
      onBack={isSignedIn ? goBack : () => router.dismissTo(ROUTES.signIn)}
    />
  );
}
