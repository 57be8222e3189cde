import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import type { AnswerDetails } from '@/lib/database/assistantMessages';

import { EmergencyBanner } from './EmergencyBanner';
import { GuideLink } from './GuideLink';

export function AnswerCard({ text, details }: { text: string; details: AnswerDetails }): ReactElement {
  const styles = useStyles();
  const { isEmergency, source, guideSectionIds } = details;
  return (
    <Card style={[styles.card, isEmergency && styles.emergency]}>
      {isEmergency && <EmergencyBanner />}
      <Column gap="sm">
        {text.split(/\n{2,}/).map((paragraph, index) => (
          <AppText key={index} selectable>
            {paragraph}
          </AppText>
        ))}
      </Column>
      {guideSectionIds.length > 0 && (
        <Column gap="sm">
          {guideSectionIds.map((sectionId) => (
            <GuideLink key={sectionId} sectionId={sectionId} />
          ))}
        </Column>
      )}
      <Divider />
      <AppText variant="caption" color="onSurfaceMuted">
        {source === 'guides' && 'From the built-in guides. '}
        General guidance only. In an emergency, call your vet.
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { marginRight: SPACING.lg, borderBottomLeftRadius: 6 },
  emergency: { marginRight: 0, borderWidth: 2, borderColor: colors.error },
}));
