/** What Horse Detail lists under Timeline, Rides and Upcoming. */
import type { CalendarDate } from '@hoofnote/domain/calendar';
import type { Horse } from '@hoofnote/domain/records';
import type { ComponentProps, ReactElement } from 'react';

import { buildDueSection } from '@/components/due/buildDueSection';
import { buildTimelineSections } from '@/components/health/buildTimelineSections';
import { buildRideSections } from '@/components/rides/buildRideSections';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ListItem } from '@/components/ui/listItems';
import type { Option } from '@/components/ui/option';
import type { HorseDetail, HorseSegment } from '@/hooks/useHorseDetail';

export const SEGMENT_OPTIONS: Option<HorseSegment>[] = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'rides', label: 'Rides' },
  { value: 'upcoming', label: 'Upcoming' },
];

const EMPTY_STATES: Record<HorseSegment, ComponentProps<typeof EmptyState>> = {
  timeline: {
    icon: 'heart-pulse',
    title: 'No health events yet',
    message: 'Log a visit, a vaccination or a weight check to start the timeline.',
  },
  rides: { icon: 'horse-human', title: 'No rides yet', message: 'Log a ride, and it appears here by week.' },
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'Nothing scheduled',
    message: 'Log a visit, and Hoofnote works out when the next is due.',
  },
};

const ARCHIVED_MESSAGE = 'Restore this horse to log rides and care, and to see what is due.';

export function buildSegmentItems(detail: HorseDetail, today: CalendarDate): ListItem[] {
  switch (detail.segment) {
    case 'timeline':
      return buildTimelineSections(detail.events, { isHorseHidden: true });
    case 'rides':
      return buildRideSections(detail.rides, today, { hasMore: detail.hasMoreRides, isHorseHidden: true });
    case 'upcoming':
      return buildDueSection({ title: 'Due next' }, detail.dueItems, { isHorseHidden: true });
  }
}

export function EmptySegment({ horse, segment }: { horse: Horse; segment: HorseSegment }): ReactElement {
  const state = EMPTY_STATES[segment];
  return <EmptyState {...state} message={horse.archiveReason ? ARCHIVED_MESSAGE : state.message} />;
}
