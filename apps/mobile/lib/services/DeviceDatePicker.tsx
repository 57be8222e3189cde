import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from './datePicker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export function DeviceDatePicker({ onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[props.mode] : 'default'}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
