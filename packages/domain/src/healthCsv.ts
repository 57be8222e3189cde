import { unparse } from 'papaparse';

import { type EventDetailFields, formatEventDetails } from './eventDetails';
import { EVENT_TYPE_LABELS } from './labels';
import type { HealthEvent, Units } from './records';

export type CsvEvent = EventDetailFields &
  Pick<HealthEvent, 'date' | 'type' | 'cost' | 'nextDueDate' | 'notes'> & {
    horseName: string;
    providerName: string | null;
  };

const COLUMNS = ['horse', 'date', 'type', 'details', 'provider', 'cost', 'nextDueDate', 'notes'];
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';

/** Includes the full-width forms, which East Asian versions of Excel accept. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** A list item in words, without the syntax of a function call or of a link to another file or program. */
const PLAIN_LIST_ITEM = /^[-+] [a-zà-öø-ž][^(|![]*$/i;

/**
 * A spreadsheet evaluates even "- Sore heel", so each such cell gets one leading character. A list item gets a
 * space, which does not show, and is harmless where an import trims it. Any other gets an apostrophe.
 */
function escapeFormula(text: string | null): string {
  if (text === null) return '';
  if (!FORMULA_START.test(text)) return text;
  return (PLAIN_LIST_ITEM.test(text) ? ' ' : "'") + text;
}

export function formatHealthCsv(events: CsvEvent[], units: Units): string {
  const rows = events.map((event) => [
    escapeFormula(event.horseName),
    event.date,
    EVENT_TYPE_LABELS[event.type],
    escapeFormula(formatEventDetails(event, units)),
    escapeFormula(event.providerName),
    event.cost ?? '',
    event.nextDueDate ?? '',
    escapeFormula(event.notes),
  ]);
  return BYTE_ORDER_MARK + unparse([COLUMNS, ...rows], { quotes: true, newline: NEWLINE }) + NEWLINE;
}
