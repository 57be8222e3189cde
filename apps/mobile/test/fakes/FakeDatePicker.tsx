import { parseISO } from 'date-fns/parseISO';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/lib/services/datePicker';

/** A dialog that confirms the local ISO date or time that a test types into it. */
export function FakeDatePicker({ onChange }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onChange(parseISO(text))} />;
}
