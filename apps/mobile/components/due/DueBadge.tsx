import type { CalendarDate } from '@hoofnote/domain/calendar';
import { getDueStatus } from '@hoofnote/domain/dueStatus';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useToday } from '@/hooks/useToday';

const TONES = { overdue: 'error', thisWeek: 'warning', later: 'primary' } as const;

export function DueBadge({ dueDate }: { dueDate: CalendarDate }): ReactElement {
  const { urgency, label } = getDueStatus(dueDate, useToday());
  return <Badge label={label} tone={TONES[urgency]} />;
}
