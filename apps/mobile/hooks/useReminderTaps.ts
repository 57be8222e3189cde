import { router } from 'expo-router';
import { useEffect } from 'react';

import { ROUTES } from '@/constants/routes';

import { useServices } from './useServices';

/** Opens the due item of a tapped reminder. A tap that launched the app, or came before Sign in, waits for this hook. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToTaps((id) => router.navigate(ROUTES.dueItem({ id }))), [notifier]);
}
