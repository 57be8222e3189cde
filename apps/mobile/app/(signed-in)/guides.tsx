import { GUIDE_IDS } from '@hoofnote/guides/guides';
import type { ReactElement } from 'react';

import { GuideRow } from '@/components/guides/GuideRow';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

export default function GuidesScreen(): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <ScrollScreen header={<ScreenHeader title="Guides" subtitle="They all work without signal" />}>
      {GUIDE_IDS.map((id) => (
        <RowCard key={id}>
          <GuideRow id={id} isDetailed={!isNarrowLayout} />
        </RowCard>
      ))}
      <Notice icon="stethoscope" text="The guides do not replace your vet. Each one names its sources." />
    </ScrollScreen>
  );
}
