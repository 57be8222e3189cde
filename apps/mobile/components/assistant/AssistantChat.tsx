import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useAssistantScreen } from '@/hooks/useAssistantScreen';

import { AssistantHeader } from './AssistantHeader';
import { ChatWelcome } from './ChatWelcome';
import { Composer } from './Composer';
import { HorseContextChip } from './HorseContextChip';
import { MessageList } from './MessageList';
import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

export function AssistantChat(): ReactElement {
  const { query, messages, loadMore, confirmClear, horse, selectHorse, composer } = useAssistantScreen();
  const { draft, setDraft, pendingQuestion, counterText, notice } = composer;
  const isIdle = messages.length > 0 && pendingQuestion === null;

  const clearButton = isIdle && (
    <Button
      variant="header"
      shape="circle"
      icon="trash-can-outline"
      label="Clear chat"
      onPress={confirmClear}
    />
  );
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      <ChipScroller>
        <HorseContextChip horseId={horse?.id ?? null} onChange={selectHorse} />
        {isIdle &&
          draft === '' &&
          SUGGESTED_QUESTIONS.map(({ topic, question }) => (
            <Chip key={topic} role="button" label={topic} onPress={() => setDraft(question)} />
          ))}
      </ChipScroller>
      <Composer composer={composer} />
    </>
  );

  return (
    <Screen header={<AssistantHeader subtitle={counterText} actions={clearButton} />} footer={footer}>
      {(contentStyle) =>
        messages.length > 0 || pendingQuestion !== null ? (
          <MessageList messages={messages} pendingQuestion={pendingQuestion} onEndReached={loadMore} />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[contentStyle, { gap: SPACING.md }]}
          >
            <QueryContent query={query}>
              <ChatWelcome onSelectQuestion={setDraft} />
            </QueryContent>
          </ScrollView>
        )
      }
    </Screen>
  );
}
