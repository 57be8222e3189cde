import type { DecimalSeparator } from '@hoofnote/domain/numbers';
import type { Units } from '@hoofnote/domain/records';

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  currency: string;
  units: Units;
  timeZone: string;
  uses24HourClock: boolean;
}
