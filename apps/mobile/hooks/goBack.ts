import { router } from 'expo-router';

import { ROUTES } from '@/constants/routes';

/** A screen that a link or a notification opened has nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(ROUTES.dashboard);
}
