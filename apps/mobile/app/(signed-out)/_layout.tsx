import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/hooks/useStackOptions';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
