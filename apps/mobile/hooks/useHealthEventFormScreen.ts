import { EVENT_TYPES } from '@hoofnote/domain/labels';
import type { HealthEvent } from '@hoofnote/domain/records';
import { skipToken } from '@reduxjs/toolkit/query';

import type { HealthEventFormParams } from '@/constants/routes';
import type { ProviderIdByType } from '@/lib/database/healthEvents';
import {
  buildVisitValues,
  convertDueItemsToValues,
  convertEventToValues,
  type VisitValues,
} from '@/lib/forms/visit/visitValues';
import { useGetLastProviderIdsQuery } from '@/store/queries/healthQueries';
import { useGetHealthEventQuery } from '@/store/queries/recordQueries';

import { combineQueries, type QueryState } from './queryState';
import { useDueItems } from './useDueItems';
import { useFirstValue } from './useFirstValue';
import { useHorses } from './useHorses';
import { useLocale } from './useLocale';
import { useToday } from './useToday';
import { useUser } from './useUser';

export interface VisitDraft {
  /** Null for a new visit. */
  event: HealthEvent | null;
  initialValues: VisitValues;
  /** The due items that the visit is logged for. */
  dueIds: string[];
  lastProviderIds: ProviderIdByType;
}

export function useHealthEventFormScreen(params: HealthEventFormParams): {
  query: QueryState;
  draft?: VisitDraft;
} {
  const today = useToday();
  const { units } = useUser();
  const { decimalSeparator } = useLocale();
  const horses = useHorses();
  const due = useDueItems();
  const eventQuery = useGetHealthEventQuery(params.id ?? skipToken);
  const providersQuery = useGetLastProviderIdsQuery();
  const query = combineQueries(horses.query, due.query, eventQuery, providersQuery);
  const lastProviderIds = providersQuery.data ?? {};
  const dueIds = params.dueIds?.split(',') ?? [];

  function buildNewValues(): VisitValues {
    const dueItems = due.dueItems.filter((item) => dueIds.includes(item.id));
    if (dueItems.length > 0) return convertDueItemsToValues(dueItems, today, decimalSeparator);
    const { activeHorses } = horses;
    const type = EVENT_TYPES.find((candidate) => candidate === params.type) ?? 'farrier';
    return buildVisitValues(today, {
      type,
      horseIds: activeHorses
        .filter(({ id }) => id === params.horseId || activeHorses.length === 1)
        .map(({ id }) => id),
      providerId: lastProviderIds[type] ?? '',
      vaccineNames: params.vaccineName ? [params.vaccineName] : [],
    });
  }

  function buildDraft(): VisitDraft | null {
    if (query.isLoading || query.isError) return null;
    const event = eventQuery.data ?? null;
    if (params.id)
      return (
        event && {
          event,
          initialValues: convertEventToValues(event, units, decimalSeparator),
          dueIds,
          lastProviderIds,
        }
      );
    return horses.activeHorses.length > 0
      ? { event: null, initialValues: buildNewValues(), dueIds, lastProviderIds }
      : null;
  }
  return { query, draft: useFirstValue(buildDraft()) };
}
