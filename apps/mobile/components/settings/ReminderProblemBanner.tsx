import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { useReminderProblem } from '@/hooks/useReminderProblem';
import { createStyles } from '@/hooks/useTheme';

export function ReminderProblemBanner(): ReactElement | null {
  const styles = useStyles();
  const problem = useReminderProblem();
  if (!problem) return null;
  return (
    <Column gap="sm" style={styles.banner}>
      <Row>
        <Icon name="bell-off-outline" color="warning" />
        <AppText variant="row" color="warning">
          {problem.title}
        </AppText>
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        {problem.message}
      </AppText>
      <Button variant="accent" label={problem.actionLabel} onPress={problem.resolve} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.warningContainer,
  },
}));
