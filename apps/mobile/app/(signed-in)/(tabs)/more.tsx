import { GUIDE_IDS } from '@hoofnote/guides/guides';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { GuideRow } from '@/components/guides/GuideRow';
import { BarnRows } from '@/components/more/BarnRows';
import { PlanUsageCard } from '@/components/more/PlanUsageCard';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { ROUTES } from '@/constants/routes';
import { useMoreScreen } from '@/hooks/useMoreScreen';

export default function MoreScreen(): ReactElement {
  const { isPro, planTitle, planActionLabel, lapsedNotice, providersSubtitle } = useMoreScreen();
  return (
    <ScrollScreen>
      <SyncBanner />
      <TabHeader
        title="More"
        subtitle={planTitle}
        actions={
          <Button
            variant={isPro ? 'header' : 'accent'}
            shape="pill"
            label={planActionLabel}
            onPress={() => router.navigate(ROUTES.paywall())}
          />
        }
      />
      {!isPro && <PlanUsageCard lapsedNotice={lapsedNotice} />}
      <SectionHeader title="Guides" detail="See all" onPressDetail={() => router.navigate(ROUTES.guides)} />
      <RowCard>
        {GUIDE_IDS.map((id) => (
          <GuideRow key={id} id={id} />
        ))}
      </RowCard>
      <SectionHeader title="Your barn" />
      <BarnRows providersSubtitle={providersSubtitle} />
    </ScrollScreen>
  );
}
