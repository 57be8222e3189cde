import type { CalendarDate } from '@hoofnote/domain/calendar';
import { EVENT_TYPE_LABELS } from '@hoofnote/domain/labels';
import type { Units } from '@hoofnote/domain/records';

import { addUpload, type FileUpload } from '../database/fileUploads';
import { type HealthEventFilter, listHealthEvents } from '../database/healthEvents';
import type { FileContext } from '../files/fileContext';
import { buildFileName, getDocumentPath } from '../files/filePaths';
import { downloadFile, MAX_UPLOAD_BYTES } from '../files/fileRequests';
import type { SharedFile } from '../services/services';
import { buildHealthCsv } from './healthCsv';

export interface ExportReference {
  id: string;
  fileName: string;
}

export type SavedExport = ExportReference & Pick<FileUpload, 'refusal'>;

interface ExportOptions {
  id: string;
  filter: HealthEventFilter;
  units: Units;
  today: CalendarDate;
}

/** The name says which filters applied, so that a partial export is not taken for the whole history. */
function buildExportTitle(
  { horseId, type, providerId, search }: HealthEventFilter,
  horseName: string,
): string {
  return [
    horseId ? horseName : 'Hoofnote',
    type ? EVENT_TYPE_LABELS[type].toLowerCase() : 'health',
    providerId || search?.trim() ? 'search results' : 'records',
  ].join(' ');
}

/** Saves the CSV on the phone and queues its upload. Resolves with null when no event matches the filter. */
export async function saveExport(
  { userId, database, files }: FileContext,
  { id, filter, units, today }: ExportOptions,
): Promise<SavedExport | null> {
  const [firstEvent] = await listHealthEvents(database, filter, null, 1);
  if (!firstEvent) return null;
  const fileName = buildFileName(buildExportTitle(filter, firstEvent.horseName), today, 'csv');
  const content = new TextEncoder().encode(await buildHealthCsv(database, filter, units));
  await files.writeFile(getDocumentPath(userId, id, fileName), content);
  const refusal = content.length > MAX_UPLOAD_BYTES ? 'payload_too_large' : null;
  await addUpload(database, { id, contentType: 'text/csv', fileName, refusal });
  return { id, fileName, refusal };
}

/** Resolves with the phone's copy of an export, which is downloaded if there is none. */
export async function loadExport(
  { userId, api, files }: FileContext,
  { id, fileName }: ExportReference,
): Promise<SharedFile> {
  const path = getDocumentPath(userId, id, fileName);
  const uri = (await files.findUri(path)) ?? (await files.writeFile(path, await downloadFile(api, id)));
  return { uri, fileName, mimeType: 'text/csv' };
}
