import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** A dialog presents itself and reports only the confirmed value. Any other picker needs a sheet around it. */
  isDialog: boolean;
  Picker: ComponentType<DatePickerProps>;
}
