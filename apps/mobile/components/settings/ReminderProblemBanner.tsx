import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useReminderProblem } from '@/hooks/useReminderProblem';

export function ReminderProblemBanner(): ReactElement | null {
  const problem = useReminderProblem();
  if (!problem) return null;
  return (
    <Card isWarning style={{ gap: SPACING.sm }}>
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
    </Card>
  );
}
