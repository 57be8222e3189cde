import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { useTheme } from '@/hooks/useTheme';

import { QuestionBubble } from './QuestionBubble';

export function PendingAnswer({ question }: { question: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md">
      <QuestionBubble text={question} />
      <Card
        accessible
        role="progressbar"
        aria-label="Finding an answer"
        style={{ flexDirection: 'row', alignSelf: 'flex-start', maxWidth: '100%', borderBottomLeftRadius: 6 }}
      >
        <ActivityIndicator color={colors.primary} aria-hidden />
        <AppText color="onSurfaceVariant">Finding an answer…</AppText>
      </Card>
    </Column>
  );
}
