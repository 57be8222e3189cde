import type { CareState } from '@hoofnote/domain/careSummary';

import type { Tone } from '@/constants/colors';

/** A state without a tone is drawn in muted gray, so that missing care never looks like care that is in order. */
export const CARE_STYLES: Record<CareState | 'incomplete', { label: string; tone?: Tone }> = {
  overdue: { label: 'Overdue', tone: 'error' },
  dueThisWeek: { label: 'Due soon', tone: 'warning' },
  upToDate: { label: 'Up to date', tone: 'success' },
  unscheduled: { label: 'No due date', tone: 'primary' },
  incomplete: { label: 'Incomplete' },
  neverRecorded: { label: 'No record' },
};
