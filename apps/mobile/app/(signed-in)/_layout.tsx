import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderTaps } from '@/hooks/useReminderTaps';
import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useReminderTaps();
  return <Stack screenOptions={useStackOptions()} />;
}
