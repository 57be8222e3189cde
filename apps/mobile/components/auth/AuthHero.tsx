import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

/** Holds the Emergency Card's button, which below the form would need scrolling on a small phone. */
export function AuthHero(): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <HeaderPanel>
      <Row style={{ alignItems: 'flex-start', justifyContent: 'space-between' }}>
        <Button
          variant="emergency"
          shape="pill"
          icon="medical-bag"
          label="Emergency Card"
          onPress={() => router.navigate(ROUTES.emergency())}
          style={{ flexShrink: 1 }}
        />
        <Icon name="horse" size={isNarrowLayout ? 48 : 104} color="accent" />
      </Row>
      <Column>
        <AppText variant="display" color="onHeader" role="heading">
          Hoofnote
        </AppText>
        <AppText color="onHeaderVariant">Every ride and every visit, in one place.</AppText>
      </Column>
    </HeaderPanel>
  );
}
