import { type CalendarDate, toCalendarDate } from '@hoofnote/domain/calendar';
import { formatDate } from '@hoofnote/domain/formatDates';
import { getEventTitle } from '@hoofnote/domain/labels';
import { FREE_LIMITS } from '@hoofnote/domain/plans';
import type { Settings } from '@hoofnote/domain/records';
import { formatCount, joinDetails } from '@hoofnote/domain/text';

import { LIMITED_TYPE_LABELS } from '@/components/plan/PlanRemainder';
import { EVENT_ICONS, PROVIDER_ICONS, type ToneIcon } from '@/constants/icons';
import type { RefusedWrite } from '@/lib/database/refusals';

const SETTING_LABELS: Partial<Record<keyof Settings, string>> = {
  units: 'Units',
  currency: 'Currency',
  timeZone: 'Time zone',
};

export function getRefusedIcon(write: RefusedWrite): ToneIcon {
  if (write.target === 'setting') return { icon: 'cog-outline', tone: 'primary' };
  const record = write.payload;
  if (!record) return { icon: 'trash-can-outline', tone: 'primary' };
  if ('type' in record) return EVENT_ICONS[record.type];
  if ('role' in record) return PROVIDER_ICONS[record.role];
  return { icon: 'discipline' in record ? 'horse-human' : 'horse', tone: 'primary' };
}

export function getRefusedTitle(write: RefusedWrite, today: CalendarDate): string {
  if (write.target === 'setting') return SETTING_LABELS[write.targetId as keyof Settings] ?? 'Reminders';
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
  const waitingRecords = `Its ${formatCount(write.heldBackCount, 'record')} will back up with it.`;
  return write.heldBackCount > 0 ? `${getCause(write)} ${waitingRecords}` : getCause(write);
}
