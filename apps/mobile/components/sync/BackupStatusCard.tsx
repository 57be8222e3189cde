import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { useAppSelector } from '@/hooks/useStore';
import { selectDownloadProgress } from '@/store/syncSlice';

export function BackupStatusCard(): ReactElement {
  const { title, subtitle, ...icon } = useBackupStatus();
  const progress = useAppSelector(selectDownloadProgress);
  return (
    <Card style={styles.card}>
      <IconTile {...icon} size={68} isRound />
      <AppText variant="compactTitle" role="heading" isCentered>
        {progress === null ? title : `${title}: ${Math.floor(progress * 100)}%`}
      </AppText>
      {progress !== null && <ProgressBar fraction={progress} />}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {subtitle}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
});
