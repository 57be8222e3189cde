import type { PrintDocument } from '../services/files';
import { buildMarkup } from './markup';
import {
  buildAlertsSection,
  buildCareSection,
  buildHistorySection,
  buildIdentitySection,
  formatFullDate,
  type HealthSummary,
} from './summarySections';
import { buildSummaryStyles } from './summaryStyles';

const A4_PAGE = { width: 595, height: 842, margin: 42 };
const LETTER_PAGE = { width: 612, height: 792, margin: 42 };

/** Costs and ownership notes are left out, because the document goes to buyers and show offices too. */
export function buildSummaryDocument(summary: HealthSummary): PrintDocument {
  const { horse, careStatuses, units, today } = summary;
  const page = units === 'metric' ? A4_PAGE : LETTER_PAGE;
  const vaccinations = careStatuses.filter((status) => status.type === 'vaccination');
  const routineCare = careStatuses.filter((status) => status.type !== 'vaccination');
  const { html } = buildMarkup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${horse.name}: health summary</title>
  <style>${buildSummaryStyles(page.margin)}</style>
</head>
<body>
  <header>
    <p class="overline"><span>Health summary</span><span>${formatFullDate(today)}</span></p>
    <h1>${horse.name}</h1>
  </header>
  ${buildIdentitySection(summary)}
  ${buildAlertsSection(summary)}
  ${buildCareSection('Vaccinations', vaccinations, today)}
  ${buildCareSection('Routine care', routineCare, today)}
  ${buildHistorySection(summary)}
  <footer class="muted">From the owner’s records in Hoofnote. This is not a veterinary certificate.</footer>
</body>
</html>`;
  return { html, page };
}
