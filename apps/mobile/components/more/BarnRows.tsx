import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecentExportsRow } from '@/components/export/RecentExportsRow';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { ROUTES } from '@/constants/routes';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { usePlan } from '@/hooks/usePlan';

export function BarnRows({ providersSubtitle }: { providersSubtitle: string }): ReactElement {
  const { isPro, openProFeature } = usePlan();
  const backup = useBackupStatus();
  return (
    <RowCard>
      <ListRow
        title="Providers"
        subtitle={providersSubtitle}
        leading={<IconTile icon="account-group-outline" tone="teal" />}
        onPress={() => router.navigate(ROUTES.providers)}
      />
      <ListRow
        title="Assistant"
        subtitle="Ask about your horse"
        spokenDetails={isPro ? undefined : 'Pro'}
        leading={<IconTile icon="message-text-outline" tone="primary" />}
        badge={isPro ? undefined : <Badge tone="warning" icon="lock" label="Pro" />}
        onPress={() => openProFeature('assistant', ROUTES.assistant())}
      />
      <RecentExportsRow />
      <ListRow
        title="Backup"
        subtitle={backup.title}
        leading={<IconTile icon={backup.icon} tone={backup.tone} />}
        onPress={() => router.navigate(ROUTES.backup)}
      />
      <ListRow
        title="Settings"
        subtitle="Reminders, units, account"
        leading={<IconTile icon="cog-outline" tone="primary" />}
        onPress={() => router.navigate(ROUTES.settings)}
      />
    </RowCard>
  );
}
