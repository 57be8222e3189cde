import { type CalendarDate, getStartOfDay, toCalendarDate } from '@hoofnote/domain/calendar';
import { formatRelativeDate } from '@hoofnote/domain/formatDates';
import { RANGES } from '@hoofnote/domain/limits';
import { type ReactElement, useState } from 'react';

import { useToday } from '@/hooks/useToday';

import { DatePickerPopup } from './DatePickerPopup';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface CalendarDatePopupProps {
  title: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export function CalendarDatePopup({
  value,
  minDate,
  maxDate,
  onChange,
  ...props
}: CalendarDatePopupProps): ReactElement {
  return (
    <DatePickerPopup
      {...props}
      mode="date"
      value={getStartOfDay(value)}
      minimumDate={getStartOfDay(minDate ?? `${RANGES.year.min}-01-01`)}
      maximumDate={getStartOfDay(maxDate ?? `${RANGES.year.max}-12-31`)}
      onChange={(instant) => onChange(toCalendarDate(instant))}
    />
  );
}

interface DateFieldProps
  extends FieldProps, Pick<CalendarDatePopupProps, 'minDate' | 'maxDate' | 'onChange'> {
  value: CalendarDate | null;
  placeholder?: string;
}

export function DateField({
  value,
  placeholder = 'Choose',
  minDate,
  maxDate,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value ? formatRelativeDate(value, today) : placeholder}
        isPlaceholder={!value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarDatePopup
          title={field.label}
          value={value ?? today}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
