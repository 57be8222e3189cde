import { type components, sendRequest } from '@hoofnote/api-client';

import {
  type AssistantMessage,
  deleteAssistantMessages,
  storeAssistantMessages,
} from '@/lib/database/assistantMessages';
import { getErrorCode } from '@/lib/forms/failureMessages';

import { requireAccount } from './appContext';
import { assistantQueries } from './queries/assistantQueries';
import { remoteApi } from './queries/remoteApi';
import { syncNow } from './recordThunks';
import { toastShown } from './toastSlice';
import type { AppThunk } from './types';

/** Longer than the server waits for its model, so that the phone never abandons a counted request. */
const ANSWER_TIMEOUT_MS = 60_000;

export type QuestionOutcome = 'answered' | 'limitReached' | 'failed';

function setRemainingCount(value: number): AppThunk<void> {
  return (dispatch, getState) => {
    const arg = getState().device.today;
    dispatch(remoteApi.util.upsertQueryEntries([{ endpointName: 'getRemainingQuestionCount', arg, value }]));
  };
}

/** Shows the question and its answer even if they cannot be stored: the answer may be first aid. */
function addToChat(
  question: string,
  horseId: string | null,
  answer: components['schemas']['AssistantAnswer'],
): AppThunk {
  return async (dispatch, _getState, context) => {
    const { createId } = context.services;
    const { text, source, isEmergency, guideSectionIds } = answer;
    const shared = { horseId, createdAt: new Date().toISOString() };
    const messages: AssistantMessage[] = [
      { ...shared, id: createId(), role: 'user', text: question, details: null },
      {
        ...shared,
        id: createId(),
        role: 'assistant',
        text,
        details: { source, isEmergency, guideSectionIds },
      },
    ];
    await storeAssistantMessages(requireAccount(context).database, messages).catch(() =>
      dispatch(toastShown({ message: 'Couldn’t keep this answer on this phone. Check its free space.' })),
    );
    dispatch(
      assistantQueries.util.updateQueryData('listAssistantMessages', undefined, ({ pages }) => {
        for (const message of messages) pages[0]?.unshift(message);
      }),
    );
  };
}

/** The server decides on the daily limit, because it still answers an emergency past it. */
export function askAssistant(message: string, horseId: string | null): AppThunk<Promise<QuestionOutcome>> {
  return async (dispatch, _getState, context) => {
    const account = requireAccount(context);
    try {
      const answer = await sendRequest(
        (signal) => account.api.POST('/assistant', { body: { message, horseId }, signal }),
        ANSWER_TIMEOUT_MS,
      );
      // The answer must not reach the chat of an account that signed in meanwhile.
      if (context.account !== account) return 'failed';
      dispatch(setRemainingCount(answer.remaining));
      await dispatch(addToChat(message, horseId, answer));
      return 'answered';
    } catch (error) {
      if (context.account !== account) return 'failed';
      if (getErrorCode(error) === 'assistant_limit_reached') {
        dispatch(setRemainingCount(0));
        return 'limitReached';
      }
      // If the session or the plan has ended, sync finds out and shows Sign in or the lock.
      void dispatch(syncNow());
      return 'failed';
    }
  };
}

export function clearChat(): AppThunk {
  return async (dispatch, _getState, context) => {
    await deleteAssistantMessages(requireAccount(context).database);
    dispatch(assistantQueries.util.invalidateTags(['assistant']));
  };
}
