import { createMoneyFormat, type MoneyFormat } from '@hoofnote/domain/money';
import { lruMemoize } from '@reduxjs/toolkit';

import type { Services } from '@/lib/services/services';

import { useServices } from './useServices';
import { useUser } from './useUser';

/** Shared by every row, because reading the locale is a native call. */
const getMoneyFormat = lruMemoize((getLocale: Services['getLocale'], currency: string) =>
  createMoneyFormat(getLocale().languageTag, currency),
);

export function useMoney(): MoneyFormat {
  return getMoneyFormat(useServices().getLocale, useUser().currency);
}
