import { COLORS } from '@/constants/colors';

import type { Markup } from './markup';

const { primary, onSurface, onSurfaceVariant, outline, error, errorContainer, success } = COLORS.light;

/** Rules and weights carry the structure, since a printer may drop backgrounds and color. */
export function buildSummaryStyles(pageMargin: number): Markup {
  return {
    html: `
@page { margin: ${pageMargin}pt;
  @bottom-right { content: counter(page) ' of ' counter(pages); color: ${onSurfaceVariant}; font: 8pt sans-serif } }
* { box-sizing: border-box; -webkit-print-color-adjust: exact }
body { margin: 0; color: ${onSurface}; font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere }
header { border-bottom: 2pt solid ${primary}; padding-bottom: 8pt }
h1 { margin: 2pt 0 0; font-size: 22pt; line-height: 1.2 }
h2 { margin: 16pt 0 5pt; color: ${primary}; font-size: 12pt; break-after: avoid }
p { margin: 0 }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 14pt; margin: 10pt 0 0 }
dd { margin: 0; font-weight: 600 }
dt, th, .muted { color: ${onSurfaceVariant}; font-size: 8.5pt; font-weight: 400 }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th { border-bottom: 1pt solid ${onSurfaceVariant}; font-weight: 600; text-align: left }
td { border-bottom: 0.5pt solid ${outline}; vertical-align: top }
th, td { padding: 3.5pt 8pt 3.5pt 0 }
tr { break-inside: avoid }
tr.long { break-inside: auto }
footer { margin-top: 14pt }
.overline { display: flex; justify-content: space-between; color: ${primary}; font-weight: 600 }
.multiline { white-space: pre-wrap }
.alerts { border-left: 3pt solid ${error}; background: ${errorContainer}; padding: 7pt 10pt; font-weight: 600 }
.overdue { color: ${error}; font-weight: 700 }
.current { color: ${success}; font-weight: 600 }`,
  };
}
