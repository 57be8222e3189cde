import type { CalendarDate } from '@hoofnote/domain/calendar';

import { useAppSelector } from './useStore';

export function useToday(): CalendarDate {
  return useAppSelector((state) => state.device.today);
}
