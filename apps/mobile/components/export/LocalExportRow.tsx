import { formatRelativeDate } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { SavedExport } from '@/lib/export/exportFiles';
import { getFileDate } from '@/lib/files/filePaths';
import { describeUploadRefusal } from '@/lib/files/uploadMessages';
import { deleteLocalExport, retryUpload } from '@/store/fileThunks';

import { ExportRow } from './ExportRow';

/** An export that waits for its upload, or whose upload was refused. */
export function LocalExportRow({ savedExport }: { savedExport: SavedExport }): ReactElement {
  const dispatch = useAppDispatch();
  const { run, errorMessage } = useAction();
  const { id, fileName, refusal } = savedExport;
  const date = formatRelativeDate(getFileDate(fileName), useToday());
  return (
    <ExportRow reference={savedExport} subtitle={joinDetails(date, !refusal && 'Waiting to back up')}>
      {refusal && (
        <Column gap="sm" style={styles.refusal}>
          <Notice
            tone="warning"
            icon="cloud-alert-outline"
            text={describeUploadRefusal('This export', refusal)}
          />
          {errorMessage && <Notice tone="error" text={errorMessage} />}
          <Row wrap>
            {refusal !== 'payload_too_large' && (
              <Button
                variant="tonal"
                shape="pill"
                label="Back up again"
                onPress={() => run(() => dispatch(retryUpload(id)))}
              />
            )}
            <Button
              variant="danger"
              shape="pill"
              label="Delete export"
              onPress={() => run(() => dispatch(deleteLocalExport(id)))}
            />
          </Row>
        </Column>
      )}
    </ExportRow>
  );
}

const styles = StyleSheet.create({ refusal: { padding: SPACING.md, paddingTop: 0 } });
