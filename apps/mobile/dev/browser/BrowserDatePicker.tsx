import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/lib/services/datePicker';

const DATE_PATTERN = 'yyyy-MM-dd';

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  function handleChange(text: string): void {
    if (text) onChange(parseISO(mode === 'date' ? text : `${lightFormat(value, DATE_PATTERN)}T${text}`));
  }

  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={lightFormat(value, mode === 'date' ? DATE_PATTERN : 'HH:mm')}
      min={minimumDate && lightFormat(minimumDate, DATE_PATTERN)}
      max={maximumDate && lightFormat(maximumDate, DATE_PATTERN)}
      onChange={(event) => handleChange(event.target.value)}
      style={{ font: '18px sans-serif', padding: 14, borderRadius: 14, border: '1px solid gray' }}
    />
  );
}
