import { sendRequest } from '@hoofnote/api-client';
import type { CalendarDate } from '@hoofnote/domain/calendar';

import { type AssistantMessage, listAssistantMessages } from '@/lib/database/assistantMessages';
import { PAGE_SIZE } from '@/lib/database/conditions';

import { requireAccount } from '../appContext';
import { journalApi, readDatabase } from './journalApi';

export const assistantQueries = journalApi.injectEndpoints({
  endpoints: (build) => ({
    listAssistantMessages: build.infiniteQuery<AssistantMessage[], void, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        // New messages are added to the cached first page, which can therefore exceed PAGE_SIZE.
        getNextPageParam: (lastPage) => (lastPage.length >= PAGE_SIZE ? lastPage.at(-1)?.id : undefined),
      },
      queryFn: readDatabase((database, { pageParam }) => listAssistantMessages(database, pageParam)),
      providesTags: ['assistant'],
    }),
    /** The server keeps the count. The argument is only the cache key, so that a new day asks again. */
    getRemainingQuestionCount: build.query<number, CalendarDate>({
      queryFn: readDatabase(async (_database, _today, context) => {
        const { api } = requireAccount(context);
        return (await sendRequest((signal) => api.GET('/assistant/usage', { signal }))).remaining;
      }),
    }),
  }),
});

export const { useListAssistantMessagesInfiniteQuery, useGetRemainingQuestionCountQuery } = assistantQueries;
