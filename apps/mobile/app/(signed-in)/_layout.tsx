import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
