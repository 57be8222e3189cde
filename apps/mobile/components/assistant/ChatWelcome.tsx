import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

export function ChatWelcome({
  onSelectQuestion,
}: {
  onSelectQuestion: (question: string) => void;
}): ReactElement {
  return (
    <>
      <SectionHeader title="What would you like to know?" />
      <RowCard>
        {SUGGESTED_QUESTIONS.map(({ topic, question, ...icon }) => (
          <ListRow
            key={topic}
            title={topic}
            subtitle={question}
            leading={<IconTile {...icon} />}
            onPress={() => onSelectQuestion(question)}
          />
        ))}
      </RowCard>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        Choose a horse for answers that use its records. The assistant does not replace your vet.
      </AppText>
    </>
  );
}
