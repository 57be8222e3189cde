import type { ReactElement } from 'react';

import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';

export default function NotFoundScreen(): ReactElement {
  return <PlaceholderScreen title="Hoofnote" />;
}
