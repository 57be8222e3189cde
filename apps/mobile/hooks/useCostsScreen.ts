import { sumAmounts, sumCostsBy } from '@hoofnote/domain/costs';
import { formatCalendarDate } from '@hoofnote/domain/formatDates';
import { EVENT_TYPE_LABELS } from '@hoofnote/domain/labels';
import { getMonthRange, getYear } from '@hoofnote/domain/ridePeriods';
import { useState } from 'react';

import type { Tone } from '@/constants/colors';
import { EVENT_ICONS } from '@/constants/icons';
import { useGetFirstCostYearQuery, useListCostCellsQuery } from '@/store/queries/healthQueries';

import { combineQueries, type QueryState } from './queryState';
import { useHorses } from './useHorses';
import { useToday } from './useToday';

export interface CostLine {
  id: string;
  label: string;
  amount: number;
  tone?: Tone;
}

interface CostsScreen {
  query: QueryState;
  years: number[];
  year: number;
  setYear: (year: number) => void;
  total: number;
  breakdowns: { title: string; lines: CostLine[] }[];
}

export function useCostsScreen(): CostsScreen {
  const currentYear = getYear(useToday());
  const [year, setYear] = useState(currentYear);
  const firstYear = Math.min(useGetFirstCostYearQuery().data ?? currentYear, currentYear);
  const horses = useHorses();
  const costsQuery = useListCostCellsQuery(year);
  const cells = costsQuery.data ?? [];

  const horseLines = sumCostsBy(cells, 'horseId').map(({ key, amount }) => ({
    id: key,
    label: horses.allHorses.find((horse) => horse.id === key)?.name ?? '',
    amount,
  }));
  const typeLines = sumCostsBy(cells, 'type').map(({ key, amount }) => ({
    id: key,
    label: EVENT_TYPE_LABELS[key],
    amount,
    tone: EVENT_ICONS[key].tone,
  }));
  const monthLines = sumCostsBy(cells, 'month')
    .sort((first, second) => first.key - second.key)
    .map(({ key, amount }) => ({
      id: String(key),
      label: formatCalendarDate(getMonthRange(year, key).from, 'MMMM'),
      amount,
    }));

  return {
    query: combineQueries(costsQuery, horses.query),
    years: Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index),
    year,
    setYear,
    total: sumAmounts(cells),
    breakdowns: [
      { title: 'By horse', lines: horseLines },
      { title: 'By type', lines: typeLines },
      { title: 'By month', lines: monthLines },
    ],
  };
}
