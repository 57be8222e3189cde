import type { CalendarDate } from '@hoofnote/domain/calendar';
import type { CareStatus } from '@hoofnote/domain/careStatus';
import { type CareState, getCareState } from '@hoofnote/domain/careSummary';
import { formatEventDetails } from '@hoofnote/domain/eventDetails';
import { formatCalendarDate } from '@hoofnote/domain/formatDates';
import { SEX_LABELS } from '@hoofnote/domain/horseProfile';
import { EVENT_TYPE_LABELS } from '@hoofnote/domain/labels';
import type { Horse, Units } from '@hoofnote/domain/records';
import { formatHeight, formatWeight } from '@hoofnote/domain/units';

import type { HealthEventItem } from '../database/healthEvents';
import { buildMarkup, type Markup } from './markup';

/** A row with a longer note may continue on the next page, instead of leaving most of a page empty. */
const MAX_UNBROKEN_NOTE_LENGTH = 600;

const UP_TO_DATE_CELL = buildMarkup`<td class="current">Up to date</td>`;
const STATUS_CELLS: Record<CareState, Markup> = {
  overdue: buildMarkup`<td class="overdue">Overdue</td>`,
  dueThisWeek: UP_TO_DATE_CELL,
  upToDate: UP_TO_DATE_CELL,
  unscheduled: buildMarkup`<td>No due date set</td>`,
  neverRecorded: buildMarkup`<td>Never recorded</td>`,
};

export interface HealthSummary {
  horse: Horse;
  careStatuses: CareStatus[];
  /** Newest first. */
  events: HealthEventItem[];
  units: Units;
  today: CalendarDate;
}

/** A printed page outlives the year, so every date names it. */
export function formatFullDate(date: CalendarDate): string {
  return formatCalendarDate(date, 'd MMM yyyy');
}

function formatLatestWeight({ horse, events, units }: HealthSummary): string | null {
  const check = events.find((event) => event.type === 'weight' && event.weightKg !== null);
  if (check?.weightKg) return `${formatWeight(check.weightKg, units)} on ${formatFullDate(check.date)}`;
  return horse.weightKg === null ? null : formatWeight(horse.weightKg, units);
}

export function buildIdentitySection(summary: HealthSummary): Markup {
  const { horse } = summary;
  const facts = Object.entries({
    'Registered name': horse.registeredName,
    Breed: horse.breed,
    Sex: horse.sex && SEX_LABELS[horse.sex],
    Color: horse.color,
    Born: horse.birthYear === null ? null : String(horse.birthYear),
    Height: horse.heightHands === null ? null : formatHeight(horse.heightHands),
    Weight: formatLatestWeight(summary),
    Microchip: horse.microchip,
    'Passport number': horse.passportNumber,
    Insurer: horse.insurer,
  }).filter(([, value]) => value);
  return buildMarkup`<dl>${facts.map(([label, value]) => buildMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export function buildAlertsSection({ horse }: HealthSummary): Markup {
  const content = horse.medicalAlerts
    ? buildMarkup`<p class="alerts multiline">${horse.medicalAlerts}</p>`
    : buildMarkup`<p>None recorded.</p>`;
  return buildMarkup`<h2>Allergies and conditions</h2>${content}`;
}

export function buildCareSection(title: string, statuses: CareStatus[], today: CalendarDate): Markup {
  const rows = statuses.map(
    (status) => buildMarkup`<tr>
      <td><b>${status.title}</b>${status.combinationName && ` in ${status.combinationName}`}</td>
      <td>${status.lastDate ? formatFullDate(status.lastDate) : '–'}</td>
      <td>${status.nextDueDate ? formatFullDate(status.nextDueDate) : '–'}</td>
      ${STATUS_CELLS[getCareState(status, today)]}
    </tr>`,
  );
  return buildMarkup`<h2>${title}</h2><table>
    <thead><tr><th style="width: 46%">Care</th><th>Last done</th><th>Next due</th><th>Status</th></tr></thead>
    <tbody>${rows}</tbody>
  </table>`;
}

function buildHistoryRow(event: HealthEventItem, units: Units): Markup {
  const { date, type, notes, providerName } = event;
  return buildMarkup`<tr class="${notes !== null && notes.length > MAX_UNBROKEN_NOTE_LENGTH && 'long'}">
    <td>${formatFullDate(date)}</td>
    <td><b>${EVENT_TYPE_LABELS[type]}</b></td>
    <td><p>${formatEventDetails(event, units)}</p><p class="multiline">${notes}</p></td>
    <td class="muted">${providerName}</td>
  </tr>`;
}

/** The column heading repeats on each page, so it names the horse. */
export function buildHistorySection({ horse, events, units }: HealthSummary): Markup {
  if (events.length === 0) return buildMarkup`<h2>History</h2><p>No health events recorded.</p>`;
  return buildMarkup`<h2>History</h2><table>
    <thead><tr>
      <th style="width: 14%">Date</th><th style="width: 14%">Type</th>
      <th>Details for ${horse.name}</th><th style="width: 25%">Provider</th>
    </tr></thead>
    <tbody>${events.map((event) => buildHistoryRow(event, units))}</tbody>
  </table>`;
}
