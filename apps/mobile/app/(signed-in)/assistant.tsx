import { DAILY_QUESTION_LIMIT } from '@hoofnote/domain/assistant';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AssistantChat } from '@/components/assistant/AssistantChat';
import { AssistantHeader } from '@/components/assistant/AssistantHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import { usePlan } from '@/hooks/usePlan';

export default function AssistantScreen(): ReactElement {
  if (usePlan().isPro) return <AssistantChat />;
  return (
    <ScrollScreen header={<AssistantHeader />}>
      <EmptyState
        icon="lock"
        tone="warning"
        title="The assistant is part of Pro"
        message={`Ask ${DAILY_QUESTION_LIMIT} questions a day about lameness, vaccines, feed, fitness and deworming, with answers that use your horse’s records.`}
        action={{ label: 'Go Pro', onPress: () => router.navigate(ROUTES.paywall({ reason: 'assistant' })) }}
      />
    </ScrollScreen>
  );
}
