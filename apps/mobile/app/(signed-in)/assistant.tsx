import { DAILY_QUESTION_LIMIT } from '@hoofnote/domain/assistant';
import type { ReactElement } from 'react';

import { AssistantChat } from '@/components/assistant/AssistantChat';
import { AssistantHeader } from '@/components/assistant/AssistantHeader';
import { ProLockedState } from '@/components/paywall/ProLockedState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { usePlan } from '@/hooks/usePlan';

export default function AssistantScreen(): ReactElement {
  if (usePlan().isPro) return <AssistantChat />;
  return (
    <ScrollScreen header={<AssistantHeader />}>
      <ProLockedState
        feature="assistant"
        message={`Ask ${DAILY_QUESTION_LIMIT} questions a day about lameness, vaccines, feed, fitness and deworming, with answers that use your horse’s records.`}
      />
    </ScrollScreen>
  );
}
