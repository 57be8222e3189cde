import { formatTime } from '@hoofnote/domain/formatDates';
import { type ReactElement, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { DatePickerPopup } from './DatePickerPopup';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export function TimeField({
  value,
  onChange,
  ...field
}: FieldProps & { value: Date; onChange: (value: Date) => void }): ReactElement {
  const { uses24HourClock } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        icon="clock-outline"
        text={formatTime(value, uses24HourClock)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerPopup
          title={field.label}
          mode="time"
          value={value}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
