import { getYear, listRecapYears } from '@hoofnote/domain/ridePeriods';
import { skipToken } from '@reduxjs/toolkit/query';
import { type RefObject, useState } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { YearRecap } from '@/lib/database/recap';
import { useGetHistorySpanQuery, useGetYearRecapQuery } from '@/store/queries/rideQueries';

import { combineQueries, type QueryState } from './queryState';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useToday } from './useToday';

interface RecapScreen {
  query: QueryState;
  years: number[];
  year: number;
  selectYear: (year: number) => void;
  /** Null for a year without rides. */
  recap: YearRecap | null | undefined;
  share: () => void;
  isSharing: boolean;
  hasShareFailed: boolean;
}

/** `cardRef` is the view that `share` renders to an image. */
export function useRecapScreen(cardRef: RefObject<View | null>): RecapScreen {
  const today = useToday();
  const { shareFile } = useServices();
  const action = useAction();
  const historyQuery = useGetHistorySpanQuery();
  const history = historyQuery.data ?? null;
  const [selectedYear, selectYear] = useState<number | null>(null);
  // Opens on the year of the latest ride, so that January does not start with an empty card.
  const year = selectedYear ?? getYear(history?.last ?? today);
  const recapQuery = useGetYearRecapQuery(historyQuery.isLoading ? skipToken : year);
  const recap = recapQuery.data;

  async function shareCard(): Promise<void> {
    const fileName = `year-in-the-saddle-${recap?.year}`;
    const uri = await captureRef(cardRef, { format: 'png', fileName });
    await shareFile({ uri, fileName: `${fileName}.png`, mimeType: 'image/png' });
  }

  return {
    query: combineQueries(historyQuery, recapQuery),
    years: listRecapYears(today, history),
    year,
    selectYear,
    recap,
    share: () => action.run(shareCard),
    isSharing: action.isRunning,
    hasShareFailed: action.errorMessage !== null,
  };
}
