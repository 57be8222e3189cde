import { EVENT_TYPE_LABELS, getEventTitle } from '@hoofnote/domain/labels';
import type { AnyRecord } from '@hoofnote/domain/records';
import { normalizeText } from '@hoofnote/domain/text';

function listSearchableValues(record: AnyRecord): (string | null)[] {
  if ('name' in record) return [record.name];
  if ('discipline' in record) return [record.discipline, record.placing, record.notes];
  const { type, shoeType, product, lotNumber, notes } = record;
  return [EVENT_TYPE_LABELS[type], getEventTitle(record), shoeType, product, lotNumber, notes];
}

/** SQLite folds only ASCII case, so each row stores its searchable text already normalized. */
export function buildSearchText(record: AnyRecord): string {
  return normalizeText(listSearchableValues(record).join(' '));
}
