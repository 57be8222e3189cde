import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';

export function AuthHero(): ReactElement {
  return (
    <HeaderPanel style={{ gap: 0 }}>
      <Column style={{ alignSelf: 'flex-end' }}>
        <Icon name="horse" size={112} color="accent" />
      </Column>
      <AppText variant="display" color="onHeader" role="heading">
        Hoofnote
      </AppText>
      <AppText color="onHeaderVariant">Every ride and every visit, in one place.</AppText>
    </HeaderPanel>
  );
}
