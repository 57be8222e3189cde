import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useExportRow } from '@/hooks/useExportRow';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useTheme } from '@/hooks/useTheme';
import type { ExportReference } from '@/lib/export/exportFiles';
import { getFileTitle } from '@/lib/files/filePaths';

interface ExportRowProps {
  reference: ExportReference;
  subtitle: string;
  /** Under the row. */
  children?: ReactNode;
}

/** A press shares the export, after downloading it if the phone has no copy. */
export function ExportRow({ reference, subtitle, children }: ExportRowProps): ReactElement {
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const { share, isBusy, errorMessage } = useExportRow(reference);
  return (
    <>
      <ListRow
        title={getFileTitle(reference.fileName)}
        subtitle={subtitle}
        spokenDetails={errorMessage ?? 'Share'}
        leading={!isNarrowLayout && <IconTile icon="file-table-outline" tone="violet" />}
        trailing={
          isBusy ? (
            <ActivityIndicator color={colors.primary} aria-hidden />
          ) : (
            <Icon name="export-variant" color="primary" />
          )
        }
        onPress={share}
      >
        {errorMessage && (
          <AppText variant="caption" color="error" role="alert">
            {errorMessage}
          </AppText>
        )}
      </ListRow>
      {children}
    </>
  );
}
