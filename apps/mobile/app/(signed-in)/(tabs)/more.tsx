import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TabHeader } from '@/components/ui/TabHeader';
import { ROUTES } from '@/constants/routes';
import { usePlan } from '@/hooks/usePlan';

export default function MoreScreen(): ReactElement {
  const { isPro } = usePlan();
  return (
    <ScrollScreen>
      <SyncBanner />
      <TabHeader title="More" subtitle={isPro ? 'Pro plan' : 'Free plan'} />
      <RowCard>
        <ListRow
          title="Backup"
          leading={<IconTile icon="cloud-outline" tone="primary" />}
          onPress={() => router.navigate(ROUTES.backup)}
        />
      </RowCard>
    </ScrollScreen>
  );
}
