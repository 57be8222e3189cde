import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';

export function MedicalAlertsBanner({ text }: { text: string }): ReactElement {
  return (
    <Card accessible isWarning style={{ paddingVertical: SPACING.md }}>
      <Row gap="md">
        <Icon name="alert" color="warning" size={24} />
        <Column fill>
          <AppText variant="label" color="warning">
            Allergies or conditions
          </AppText>
          <AppText variant="row">{text}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
