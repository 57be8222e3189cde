import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatCalendarDate } from '@hoofnote/domain/formatDates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { ROUTES } from '@/constants/routes';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { usePlan } from '@/hooks/usePlan';
import { useUser } from '@/hooks/useUser';

function describePlan(isPro: boolean, proExpiresAt: string | null): string {
  if (!proExpiresAt) return 'See what Pro adds';
  const expiryDate = formatCalendarDate(toCalendarDate(proExpiresAt), 'd MMM yyyy');
  return isPro ? `Paid until ${expiryDate}` : `Pro ended on ${expiryDate}`;
}

export function AccountCard(): ReactElement {
  const { email, hasPassword, proExpiresAt } = useUser();
  const { isPro } = usePlan();
  const { title: backupTitle, subtitle: backupSubtitle, ...backupIcon } = useBackupStatus();
  return (
    <RowCard>
      <ListRow
        title={hasPassword ? 'Signed in' : 'Signed in with Apple or Google'}
        subtitle={email}
        leading={<IconTile icon="account-outline" tone="primary" />}
      />
      <ListRow
        title={isPro ? 'Pro plan' : 'Free plan'}
        subtitle={describePlan(isPro, proExpiresAt)}
        leading={<IconTile icon={isPro ? 'star' : 'star-outline'} tone="warning" />}
        onPress={() => router.navigate(ROUTES.paywall())}
      />
      <ListRow
        title={backupTitle}
        subtitle={backupSubtitle}
        leading={<IconTile {...backupIcon} />}
        onPress={() => router.navigate(ROUTES.backup)}
      />
      {hasPassword && (
        <ListRow
          title="Change password"
          leading={<IconTile icon="key-outline" tone="violet" />}
          onPress={() => router.navigate(ROUTES.changePassword)}
        />
      )}
    </RowCard>
  );
}
