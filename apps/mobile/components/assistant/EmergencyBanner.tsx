import type { ReactElement } from 'react';

import { CallVetButton } from '@/components/emergency/CallVetButton';
import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';

/** Leads an answer to a message that describes an emergency. */
export function EmergencyBanner(): ReactElement {
  return (
    <HeaderPanel
      gradient="emergency"
      style={{ padding: SPACING.md, gap: SPACING.md, borderRadius: RADII.button }}
    >
      <Row accessible role="heading">
        <Icon name="alert" color="onHeader" />
        <AppText variant="section" color="onHeader">
          This may be an emergency
        </AppText>
      </Row>
      <CallVetButton canNavigate />
    </HeaderPanel>
  );
}
