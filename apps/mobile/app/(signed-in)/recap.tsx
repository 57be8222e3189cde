import type { ReactElement } from 'react';

import { ProScreenGuard } from '@/components/paywall/ProScreenGuard';
import { RecapView } from '@/components/recap/RecapView';

const TITLE = 'Year in the Saddle';

export default function RecapScreen(): ReactElement {
  return (
    <ProScreenGuard feature="recap" title={TITLE} message="Your year of riding on one card, ready to share.">
      <RecapView title={TITLE} />
    </ProScreenGuard>
  );
}
