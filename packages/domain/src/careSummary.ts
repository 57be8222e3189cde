/** How the care status of a horse is worded. */
import type { CalendarDate } from './calendar';
import type { CareStatus } from './careStatus';
import { getDueStatus } from './dueStatus';
import { formatDate } from './formatDates';

/** Ordered by how urgently the owner needs to know. */
const CARE_STATES = ['overdue', 'dueThisWeek', 'neverRecorded', 'unscheduled', 'upToDate'] as const;
export type CareState = (typeof CARE_STATES)[number];

export function getCareState({ lastDate, nextDueDate }: CareStatus, today: CalendarDate): CareState {
  if (lastDate === null) return 'neverRecorded';
  if (nextDueDate === null) return 'unscheduled';
  const { urgency } = getDueStatus(nextDueDate, today);
  return ({ overdue: 'overdue', thisWeek: 'dueThisWeek', later: 'upToDate' } as const)[urgency];
}

/** The most urgent state among `statuses`. A mix of recorded and never recorded care is incomplete. */
export function summarizeCareStates(statuses: CareStatus[], today: CalendarDate): CareState | 'incomplete' {
  const states = new Set(statuses.map((status) => getCareState(status, today)));
  const state = CARE_STATES.find((candidate) => states.has(candidate)) ?? 'neverRecorded';
  return state === 'neverRecorded' && states.size > 1 ? 'incomplete' : state;
}

/** "Last 1 Mar, in 5-way" or "Never recorded". */
export function describeLastCare({ lastDate, combinationName }: CareStatus, today: CalendarDate): string {
  if (lastDate === null) return 'Never recorded';
  return `Last ${formatDate(lastDate, today)}${combinationName ? `, in ${combinationName}` : ''}`;
}

/** "Next 30 Aug" or "Was due 12 Apr". */
export function describeNextCare(nextDueDate: CalendarDate, today: CalendarDate): string {
  return `${nextDueDate < today ? 'Was due' : 'Next'} ${formatDate(nextDueDate, today)}`;
}
