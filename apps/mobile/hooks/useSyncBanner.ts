import { formatCount } from '@hoofnote/domain/text';
import { useEffect, useState } from 'react';

import type { IconName } from '@/constants/icons';
import { useGetOutboxSummaryQuery } from '@/store/queries/syncQueries';

import { useAppSelector } from './useStore';

/** A quick sync shows nothing, so that the screen does not jump after every save. */
const SYNCING_DELAY_MS = 1_500;

interface SyncBannerContent {
  icon: IconName;
  text: string;
  needsAttention?: boolean;
  progress?: number;
}

function useIsActiveFor(isActive: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, durationMs]);
  return hasElapsed;
}

export function useSyncBanner(): SyncBannerContent | null {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const { status, lastOutcome } = useAppSelector((state) => state.sync);
  const blockedCount = useGetOutboxSummaryQuery().data?.blockedIds.length ?? 0;
  const isSyncSlow = useIsActiveFor(status.phase === 'syncing', SYNCING_DELAY_MS);

  if (!isOnline) return { icon: 'cloud-off-outline', text: 'Offline. Changes are saved on this phone.' };
  if (status.phase === 'syncing' && status.progress !== null) {
    return {
      icon: 'cloud-download-outline',
      text: `Getting your records: ${Math.floor(status.progress * 100)}%`,
      progress: status.progress,
    };
  }
  if (lastOutcome === 'storageFailed') {
    return {
      icon: 'alert-circle-outline',
      text: 'Can’t sync. This phone may be full.',
      needsAttention: true,
    };
  }
  if (blockedCount > 0) {
    return {
      icon: 'cloud-alert-outline',
      text: `${formatCount(blockedCount, 'change')} not backed up`,
      needsAttention: true,
    };
  }
  if (lastOutcome === 'unreachable') {
    return { icon: 'cloud-off-outline', text: 'Can’t connect. Changes are saved on this phone.' };
  }
  return isSyncSlow ? { icon: 'cloud-sync-outline', text: 'Syncing…' } : null;
}
