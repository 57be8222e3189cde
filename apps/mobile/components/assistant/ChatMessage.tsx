import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatRelativeDate } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import { memo, type ReactElement } from 'react';

import { useHorses } from '@/hooks/useHorses';
import { useToday } from '@/hooks/useToday';
import type { AssistantMessage } from '@/lib/database/assistantMessages';

import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

/** Memoized, because the list renders again with every typed character. */
export const ChatMessage = memo(function ChatMessage({
  message,
}: {
  message: AssistantMessage;
}): ReactElement {
  const today = useToday();
  const horse = useHorses().allHorses.find(({ id }) => id === message.horseId);
  if (message.details) return <AnswerCard text={message.text} details={message.details} />;
  const date = formatRelativeDate(toCalendarDate(message.createdAt), today);
  return <QuestionBubble text={message.text} caption={joinDetails(horse?.name, date)} />;
});
