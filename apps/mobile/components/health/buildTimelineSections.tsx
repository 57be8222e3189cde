import { groupBy } from '@hoofnote/domain/collections';
import { formatCalendarDate } from '@hoofnote/domain/formatDates';

import { buildSectionItems, type ListItem } from '@/components/ui/listItems';
import type { HealthEventItem } from '@/lib/database/healthEvents';

import { HealthEventRow } from './HealthEventRow';

/** One section for each month. */
export function buildTimelineSections(events: HealthEventItem[], { isHorseHidden = false } = {}): ListItem[] {
  return [...groupBy(events, (event) => event.date.slice(0, 7))].flatMap(([month, monthEvents]) =>
    buildSectionItems(
      month,
      { title: formatCalendarDate(`${month}-01`, 'MMMM yyyy') },
      monthEvents,
      (event) => <HealthEventRow event={event} isHorseHidden={isHorseHidden} />,
    ),
  );
}
