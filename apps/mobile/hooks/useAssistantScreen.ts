import type { Horse } from '@hoofnote/domain/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { AssistantMessage } from '@/lib/database/assistantMessages';
import { clearChat } from '@/store/assistantThunks';
import { useListAssistantMessagesInfiniteQuery } from '@/store/queries/assistantQueries';
import { toastShown } from '@/store/toastSlice';

import type { QueryState } from './queryState';
import { useConfirm } from './useConfirm';
import { useHorses } from './useHorses';
import { usePagedRows } from './usePagedRows';
import { type QuestionComposer, useQuestionComposer } from './useQuestionComposer';
import { useAppDispatch } from './useStore';

interface Assistant {
  query: QueryState;
  /** Newest first. */
  messages: AssistantMessage[];
  loadMore: () => void;
  confirmClear: () => void;
  /** The horse that the next question is about. */
  horse: Horse | undefined;
  selectHorse: (horseId: string | null) => void;
  composer: QuestionComposer;
}

export function useAssistantScreen(): Assistant {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const params = useLocalSearchParams<{ horseId?: string }>();
  const [horseId, selectHorse] = useState(params.horseId ?? null);
  const horse = useHorses().allHorses.find(({ id }) => id === horseId);
  const query = useListAssistantMessagesInfiniteQuery();
  const { rows: messages, loadMore } = usePagedRows(query);
  const composer = useQuestionComposer(horse?.id ?? null);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this chat?',
      message: 'It is kept only on this phone, so it can’t be brought back.',
      confirmLabel: 'Clear all messages',
    });
    if (!isConfirmed) return;
    await dispatch(clearChat()).catch(() =>
      dispatch(toastShown({ message: 'Couldn’t clear the chat. Try again.' })),
    );
  }

  return { query, messages, loadMore, confirmClear: () => void confirmClear(), horse, selectHorse, composer };
}
