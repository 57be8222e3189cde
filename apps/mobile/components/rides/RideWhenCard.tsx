import {
  type CalendarDate,
  getLatestRecordDate,
  getStartOfDay,
  toCalendarDate,
} from '@hoofnote/domain/calendar';
import type { ReactElement } from 'react';

import { HorseSelectField } from '@/components/horses/HorseSelectField';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/fields/DateField';
import { TimeField } from '@/components/ui/fields/TimeField';
import { SideBySide } from '@/components/ui/SideBySide';
import { useField } from '@/hooks/useField';
import type { RideControl } from '@/hooks/useRideForm';
import { useToday } from '@/hooks/useToday';

export function RideWhenCard({ control }: { control: RideControl }): ReactElement {
  const horse = useField(control, 'horseId');
  const { value, onChange, error } = useField(control, 'startedAt');
  const date = toCalendarDate(value);
  const time = new Date(value);

  function changeStart(newDate: CalendarDate, newTime: Date): void {
    onChange(
      new Date(getStartOfDay(newDate).setHours(newTime.getHours(), newTime.getMinutes())).toISOString(),
    );
  }

  return (
    <Card>
      <HorseSelectField {...horse} />
      <SideBySide>
        <DateField
          label="Date"
          isLabelHidden
          value={date}
          error={error}
          maxDate={getLatestRecordDate(useToday())}
          onChange={(newDate) => changeStart(newDate, time)}
        />
        <TimeField
          label="Time"
          isLabelHidden
          value={time}
          onChange={(newTime) => changeStart(date, newTime)}
        />
      </SideBySide>
    </Card>
  );
}
