import { createMoneyFormat, type MoneyFormat } from '@hoofnote/domain/money';
import { lruMemoize } from '@reduxjs/toolkit';

import { useLocale } from './useLocale';
import { useUser } from './useUser';

const getMoneyFormat = lruMemoize(createMoneyFormat);

export function useMoney(): MoneyFormat {
  return getMoneyFormat(useLocale().languageTag, useUser().currency);
}
