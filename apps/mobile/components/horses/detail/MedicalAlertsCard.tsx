import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** Amber, because red is reserved for overdue care and emergencies. */
export function MedicalAlertsCard({ text }: { text: string }): ReactElement {
  return (
    <Card accessible style={useStyles().card}>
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

const useStyles = createStyles(({ colors }) => ({
  card: { backgroundColor: colors.warningContainer, borderColor: colors.accent, paddingVertical: SPACING.md },
}));
