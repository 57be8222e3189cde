import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatRelativeDate, formatTime } from '@hoofnote/domain/formatDates';
import { formatCount } from '@hoofnote/domain/text';

import type { ToneIcon } from '@/constants/icons';
import { useGetLastSyncedAtQuery, useGetOutboxSummaryQuery } from '@/store/queries/syncQueries';

import { useLocale } from './useLocale';
import { useAppSelector } from './useStore';
import { useToday } from './useToday';

export interface BackupStatus extends ToneIcon {
  title: string;
  subtitle: string;
}

export function useBackupStatus(): BackupStatus {
  const today = useToday();
  const { uses24HourClock } = useLocale();
  const { data: summary } = useGetOutboxSummaryQuery();
  const { data: lastSyncedAt } = useGetLastSyncedAtQuery();
  const hasStorageFailed = useAppSelector((state) => state.sync.lastOutcome === 'storageFailed');
  const subtitle = lastSyncedAt
    ? `Last synced: ${formatRelativeDate(toCalendarDate(lastSyncedAt), today)}, ${formatTime(new Date(lastSyncedAt), uses24HourClock)}`
    : 'Not synced on this phone yet';

  if (!summary) return { icon: 'cloud-outline', tone: 'primary', title: 'Backup', subtitle };
  if (hasStorageFailed) {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      title: 'Can’t sync',
      subtitle: 'Free some space on this phone.',
    };
  }
  if (summary.blockedIds.length > 0) {
    const title = `${formatCount(summary.blockedIds.length, 'change')} not backed up`;
    return { icon: 'cloud-alert-outline', tone: 'warning', title, subtitle };
  }
  if (summary.unsyncedCount > 0) {
    const title = `${formatCount(summary.unsyncedCount, 'change')} waiting to sync`;
    return { icon: 'cloud-upload-outline', tone: 'primary', title, subtitle };
  }
  return { icon: 'cloud-check-outline', tone: 'success', title: 'Everything is backed up', subtitle };
}
