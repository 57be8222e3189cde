import { useMemo } from 'react';

import type { DeviceLocale } from '@/lib/services/locale';

import { useServices } from './useServices';

export function useLocale(): DeviceLocale {
  const { getLocale } = useServices();
  return useMemo(() => getLocale(), [getLocale]);
}
