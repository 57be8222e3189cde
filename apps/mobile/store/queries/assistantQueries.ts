import { type AssistantMessage, listAssistantMessages } from '@/lib/database/assistantMessages';
import { PAGE_SIZE } from '@/lib/database/conditions';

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
  }),
});

export const { useListAssistantMessagesInfiniteQuery } = assistantQueries;
