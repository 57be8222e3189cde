import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatDate } from '@hoofnote/domain/formatDates';
import { formatCount } from '@hoofnote/domain/text';

import { useListProvidersQuery } from '@/store/queries/recordQueries';

import { usePlan } from './usePlan';
import { useToday } from './useToday';
import { useUser } from './useUser';

interface More {
  isPro: boolean;
  planTitle: string;
  planActionLabel: string;
  /** Null unless the account had Pro and it has expired. */
  lapsedNotice: string | null;
  providersSubtitle: string;
}

export function useMoreScreen(): More {
  const { isPro } = usePlan();
  const { proExpiresAt } = useUser();
  const today = useToday();
  const providerCount = useListProvidersQuery().data?.length;
  const expiryDate = proExpiresAt && formatDate(toCalendarDate(proExpiresAt), today);
  const hasLapsed = !isPro && expiryDate !== null;
  const upgradeLabel = hasLapsed ? 'Renew Pro' : 'Go Pro';

  return {
    isPro,
    planTitle: isPro ? `Pro plan until ${expiryDate}` : 'Free plan',
    planActionLabel: isPro ? 'Your plan' : upgradeLabel,
    lapsedNotice: hasLapsed ? `Pro ended on ${expiryDate}. You can still view and edit every record.` : null,
    providersSubtitle: providerCount ? formatCount(providerCount, 'contact') : 'Your vet, farrier and more',
  };
}
