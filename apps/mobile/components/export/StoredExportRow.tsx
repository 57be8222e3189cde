import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatDate, formatRelativeDate, formatTime } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useToday';
import type { StoredFile } from '@/lib/files/fileRequests';

import { ExportRow } from './ExportRow';

export function StoredExportRow({ file }: { file: StoredFile }): ReactElement {
  const today = useToday();
  const { uses24HourClock } = useLocale();
  const { id, name, createdAt, expiresAt } = file;
  const date = formatRelativeDate(toCalendarDate(createdAt), today);
  return (
    <ExportRow
      reference={{ id, fileName: name ?? 'Export.csv' }}
      subtitle={joinDetails(
        `${date}, ${formatTime(new Date(createdAt), uses24HourClock)}`,
        expiresAt && `Kept until ${formatDate(toCalendarDate(expiresAt), today)}`,
      )}
    />
  );
}
