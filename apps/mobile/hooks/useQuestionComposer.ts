import { countCharacters, DAILY_QUESTION_LIMIT, MAX_QUESTION_LENGTH } from '@hoofnote/domain/assistant';
import { formatCount, sanitizeText } from '@hoofnote/domain/text';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { askAssistant, type QuestionOutcome } from '@/store/assistantThunks';
import { useGetRemainingQuestionCountQuery } from '@/store/queries/remoteApi';

import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToday } from './useToday';

const LENGTH_HINT_THRESHOLD = 1800;

interface ComposerNotice {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export interface QuestionComposer {
  draft: string;
  setDraft: (draft: string) => void;
  /** The question whose answer is on the way. */
  pendingQuestion: string | null;
  counterText: string;
  notice: ComposerNotice | null;
  lengthHint?: string;
  lengthError?: string;
  canSend: boolean;
  send: () => void;
}

function buildNotice(
  isOnline: boolean,
  remainingCount: number | undefined,
  outcome: QuestionOutcome | null,
): ComposerNotice | null {
  if (!isOnline)
    return {
      tone: 'primary',
      icon: 'cloud-off-outline',
      text: 'You’re offline. The assistant needs a connection.',
    };
  if (outcome === 'failed') return { tone: 'error', text: 'Couldn’t get an answer. Try again later.' };
  if (remainingCount !== 0) return null;
  return outcome === 'limitReached'
    ? {
        tone: 'error',
        text: `Not sent. You’ve used today’s ${DAILY_QUESTION_LIMIT} questions, so ask again tomorrow.`,
      }
    : { tone: 'warning', text: 'No questions left today. An emergency is still answered.' };
}

/** The draft is cleared only once it has been answered. */
export function useQuestionComposer(horseId: string | null): QuestionComposer {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const { data: remainingCount } = useGetRemainingQuestionCountQuery(useToday(), {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const { run, isRunning } = useAction();
  const [draft, setDraft] = useState('');
  const [outcome, setOutcome] = useState<QuestionOutcome | null>(null);
  const question = sanitizeText(draft);
  const length = countCharacters(question);
  const excessLength = length - MAX_QUESTION_LENGTH;
  useDiscardGuard(question !== '' && !isRunning);

  async function sendQuestion(): Promise<void> {
    Keyboard.dismiss();
    setOutcome(null);
    const newOutcome = await dispatch(askAssistant(question, horseId));
    setOutcome(newOutcome);
    if (newOutcome === 'answered') setDraft('');
  }

  return {
    draft: isRunning ? '' : draft,
    setDraft,
    pendingQuestion: isRunning ? question : null,
    counterText:
      remainingCount === undefined
        ? `${DAILY_QUESTION_LIMIT} questions a day`
        : `${remainingCount} of ${DAILY_QUESTION_LIMIT} left today`,
    notice: buildNotice(isOnline, remainingCount, outcome),
    lengthHint:
      length >= LENGTH_HINT_THRESHOLD ? `${length} of ${MAX_QUESTION_LENGTH} characters` : undefined,
    lengthError:
      excessLength > 0
        ? `${formatCount(excessLength, 'character')} over the limit of ${MAX_QUESTION_LENGTH}.`
        : undefined,
    canSend: isOnline && !isRunning && length > 0 && excessLength <= 0,
    send: () => run(sendQuestion),
  };
}
