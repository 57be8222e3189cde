import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useIsCramped } from '@/hooks/useIsCramped';

import { AccountContent } from './AccountContent';
import { CallVetButton } from './CallVetButton';

interface EmergencyHeaderProps {
  canNavigate: boolean;
  onBack: () => void;
}

/** Not a `ScreenHeader`, whose Back needs the navigator. */
export function EmergencyHeader({ canNavigate, onBack }: EmergencyHeaderProps): ReactElement {
  const isCramped = useIsCramped();
  return (
    <HeaderPanel gradient="emergency" style={{ padding: SPACING.md, gap: SPACING.md }}>
      <Row gap="md">
        <Button variant="header" shape="circle" icon="arrow-left" label="Back" onPress={onBack} />
        <Column fill>
          <AppText variant="compactTitle" color="onHeader" role="heading">
            Emergency Card
          </AppText>
          {!isCramped && (
            <AppText variant="caption" color="onHeader">
              Works without signal
            </AppText>
          )}
        </Column>
      </Row>
      <AccountContent>
        <CallVetButton canNavigate={canNavigate} />
      </AccountContent>
    </HeaderPanel>
  );
}
