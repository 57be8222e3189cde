import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { ListScreen, type ListScreenProps } from '@/components/ui/ListScreen';

/** One of the five tabs: a list led by the sync banner. */
export function TabScreen({ children, ...props }: ListScreenProps): ReactElement {
  return (
    <ListScreen {...props}>
      <SyncBanner />
      {children}
    </ListScreen>
  );
}
