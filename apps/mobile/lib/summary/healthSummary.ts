import type { CalendarDate } from '@hoofnote/domain/calendar';
import type { Units } from '@hoofnote/domain/records';

import { listAllHealthEvents } from '../database/allHealthEvents';
import { getCareStatus } from '../database/careStatus';
import { RecordNotFoundError } from '../database/changes';
import { getRecord } from '../database/recordTables';
import type { FileContext } from '../files/fileContext';
import { buildFileName, getDocumentPath } from '../files/filePaths';
import type { SharedFile } from '../services/services';
import { buildSummaryDocument } from './summaryDocument';

interface SummaryOptions {
  id: string;
  horseId: string;
  units: Units;
  today: CalendarDate;
}

/** Saves one horse's health summary as a PDF on the phone. */
export async function printHealthSummary(
  { userId, database, files }: FileContext,
  { id, horseId, units, today }: SummaryOptions,
): Promise<SharedFile> {
  const horse = await getRecord(database, 'horse', horseId);
  if (!horse) throw new RecordNotFoundError('horse', horseId);
  const careStatuses = await getCareStatus(database, horseId);
  const events = await listAllHealthEvents(database, { horseId });
  const fileName = buildFileName(`${horse.name} health summary`, today, 'pdf');
  return files.printPdf(
    buildSummaryDocument({ horse, careStatuses, events, units, today }),
    getDocumentPath(userId, id, fileName),
  );
}
