import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { YearChips } from '@/components/ui/YearChips';
import { useRecapScreen } from '@/hooks/useRecapScreen';

import { RecapCard } from './RecapCard';

export function RecapView({ title }: { title: string }): ReactElement {
  const cardRef = useRef<View>(null);
  const { query, years, year, selectYear, recap, share, isSharing, hasShareFailed } = useRecapScreen(cardRef);
  const footer = recap && !query.isError && (
    <>
      {hasShareFailed && <Notice tone="error" text="Couldn’t share the card. Try again." />}
      <Button icon="export-variant" label="Share" isBusy={isSharing} onPress={share} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={title} />} footer={footer}>
      <YearChips years={years} value={year} onChange={selectYear} />
      <QueryContent query={query}>
        {recap ? (
          <RecapCard ref={cardRef} recap={recap} />
        ) : (
          <EmptyState
            icon="horse-human"
            title={`No rides in ${year}`}
            message="Log a ride to fill this card, or pick another year."
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
