import { type CalendarDate, toCalendarDate } from '@hoofnote/domain/calendar';
import { formatDate } from '@hoofnote/domain/formatDates';
import { getEventTitle } from '@hoofnote/domain/labels';
import { FREE_LIMITS } from '@hoofnote/domain/plans';
import { formatCount, joinDetails } from '@hoofnote/domain/text';

import { LIMITED_TYPE_LABELS } from '@/components/plan/PlanRemainder';
import type { RefusedWrite } from '@/lib/database/refusals';

export function getRefusedTitle(write: RefusedWrite, today: CalendarDate): string {
  if (write.target === 'setting') return 'A setting';
  const record = write.payload;
  if (!record) return 'A deleted record';
  if ('name' in record) return record.name;
  if ('discipline' in record)
    return joinDetails(record.discipline, formatDate(toCalendarDate(record.startedAt), today));
  return joinDetails(getEventTitle(record), formatDate(record.date, today));
}

function getCause({ refusal, target }: RefusedWrite): string {
  if (target === 'setting')
    return 'Hoofnote couldn’t accept this setting. Discard it to go back to the last one.';
  if (refusal === 'plan_limit_reached' && target !== 'provider') {
    return `The free plan holds ${FREE_LIMITS[target]} ${LIMITED_TYPE_LABELS[target]}. Go Pro or delete another, and this backs up by itself.`;
  }
  if (refusal === 'parent_missing')
    return 'Its horse isn’t in your account. Edit it and choose another horse.';
  if (refusal === 'payload_too_large') return 'It’s too long to back up. Edit it and shorten the notes.';
  return 'Something in it couldn’t be accepted, such as a date in the future. Edit it and save it again.';
}

export function getRefusalReason(write: RefusedWrite): string {
  const waitingRecords = `${formatCount(write.heldBackCount, 'record')} of this horse can’t back up until then.`;
  return write.heldBackCount > 0 ? `${getCause(write)} ${waitingRecords}` : getCause(write);
}
