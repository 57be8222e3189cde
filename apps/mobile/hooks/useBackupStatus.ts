import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatRelativeDate, formatTime } from '@hoofnote/domain/formatDates';
import { formatCount } from '@hoofnote/domain/text';

import type { ToneIcon } from '@/constants/icons';
import { useListUploadsQuery } from '@/store/queries/fileQueries';
import { useGetLastSyncedAtQuery, useGetOutboxSummaryQuery } from '@/store/queries/syncQueries';
import { selectDownloadProgress } from '@/store/syncSlice';

import { useLocale } from './useLocale';
import { useAppSelector } from './useStore';
import { useToday } from './useToday';

interface BackupStatus extends ToneIcon {
  title: string;
  subtitle: string;
}

function useLastSyncedText(): string {
  const today = useToday();
  const { uses24HourClock } = useLocale();
  const { data: lastSyncedAt } = useGetLastSyncedAtQuery();
  if (!lastSyncedAt) return 'Not synced on this phone yet';
  const date = formatRelativeDate(toCalendarDate(lastSyncedAt), today);
  return `Last synced: ${date}, ${formatTime(new Date(lastSyncedAt), uses24HourClock)}`;
}

export function useBackupStatus(): BackupStatus {
  const subtitle = useLastSyncedText();
  const { data: summary } = useGetOutboxSummaryQuery();
  const { data: uploads = [] } = useListUploadsQuery();
  const photoCount = uploads.filter((upload) => upload.contentType === 'image/jpeg').length;
  const hasStorageFailed = useAppSelector((state) => state.sync.lastOutcome === 'storageFailed');
  const isDownloading = useAppSelector((state) => selectDownloadProgress(state) !== null);

  if (!summary) return { icon: 'cloud-outline', tone: 'primary', title: 'Backup', subtitle };
  if (isDownloading) {
    return {
      icon: 'cloud-download-outline',
      tone: 'primary',
      title: 'Getting your records',
      subtitle: 'You can use Hoofnote while they arrive.',
    };
  }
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
  if (photoCount > 0) {
    const title = `${formatCount(photoCount, 'photo')} not backed up yet`;
    return { icon: 'cloud-upload-outline', tone: 'primary', title, subtitle };
  }
  return { icon: 'cloud-check-outline', tone: 'success', title: 'Everything is backed up', subtitle };
}
