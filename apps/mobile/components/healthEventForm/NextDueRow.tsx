import { addCalendarDays, type CalendarDate, countDaysBetween } from '@hoofnote/domain/calendar';
import { formatDayCount } from '@hoofnote/domain/dueStatus';
import { getSuggestedInterval } from '@hoofnote/domain/followUps';
import { formatDate } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { CalendarDatePopup } from '@/components/ui/fields/DateField';
import { Toggle } from '@/components/ui/fields/SwitchField';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useReminderPreview } from '@/hooks/useReminderPreview';
import { useToday } from '@/hooks/useToday';
import type { VisitCare } from '@/lib/forms/visit/visitPlan';
import type { VisitValues } from '@/lib/forms/visit/visitValues';

/** The starting point for a type that has no suggested interval. */
const CHECK_UP_INTERVAL_DAYS = 14;

interface NextDueRowProps {
  care: VisitCare;
  values: VisitValues;
  /** Names the vaccine, when the visit has several. */
  isNamed: boolean;
  lastIntervalDays: number | null;
  /** Null turns the due date off, and undefined returns to the suggestion. */
  onChange: (date: CalendarDate | null | undefined) => void;
}

export function NextDueRow({
  care,
  values,
  isNamed,
  lastIntervalDays,
  onChange,
}: NextDueRowProps): ReactElement {
  const { nextDueDate, vaccineName } = care;
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();
  const reminder = useReminderPreview(nextDueDate);
  const [isPicking, setIsPicking] = useState(false);

  const suggestedDays = getSuggestedInterval(values.type, vaccineName);
  const checkUpDate = addCalendarDays(values.date, CHECK_UP_INTERVAL_DAYS);
  const intervalDays = nextDueDate ? countDaysBetween(values.date, nextDueDate) : 0;
  const name = isNamed ? `${vaccineName} due` : 'Next due';
  const title = nextDueDate ? `${name} ${formatDate(nextDueDate, today)}` : `${name}: off`;
  const canRepeatInterval =
    lastIntervalDays !== null &&
    lastIntervalDays > 0 &&
    ![suggestedDays, intervalDays].includes(lastIntervalDays);

  function toggleDueDate(isOn: boolean): void {
    if (!isOn) onChange(null);
    else onChange(suggestedDays === null ? checkUpDate : undefined);
  }

  return (
    <Column gap="sm">
      <Row gap="md">
        {!isNarrowLayout && (
          <IconTile icon={nextDueDate ? 'bell-outline' : 'bell-off-outline'} tone="primary" />
        )}
        <Touchable
          accessibilityLabel={title}
          accessibilityHint="Changes the date"
          onPress={() => setIsPicking(true)}
          style={{ flex: 1, justifyContent: 'center' }}
        >
          <Row gap="xs">
            <AppText variant="row">{title}</AppText>
            <Icon name="pencil-outline" size={16} color="primary" />
          </Row>
          <AppText variant="caption" color="onSurfaceMuted">
            {intervalDays > 0 ? joinDetails(formatDayCount(intervalDays), reminder) : 'No reminder'}
          </AppText>
        </Touchable>
        <Toggle label={name} value={nextDueDate !== null} onChange={toggleDueDate} />
      </Row>
      {canRepeatInterval && (
        <Row>
          <Chip
            role="button"
            label={`${formatDayCount(lastIntervalDays)}, as last time`}
            onPress={() => onChange(addCalendarDays(values.date, lastIntervalDays))}
          />
        </Row>
      )}
      {isPicking && (
        <CalendarDatePopup
          title={name}
          value={nextDueDate ?? checkUpDate}
          minDate={addCalendarDays(values.date, 1)}
          onChange={onChange}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
