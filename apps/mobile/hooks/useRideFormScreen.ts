import type { Ride } from '@hoofnote/domain/records';
import { skipToken } from '@reduxjs/toolkit/query';

import type { RideFormParams } from '@/constants/routes';
import { buildNewRideValues, convertRideToValues, type RideFormValues } from '@/lib/forms/rideForm';
import { useGetLastRideQuery, useGetRideQuery } from '@/store/queries/recordQueries';

import { combineQueries, type QueryState } from './queryState';
import { useFirstValue } from './useFirstValue';
import { useHorses } from './useHorses';

export interface RideDraft {
  /** Null for a new ride. */
  ride: Ride | null;
  initialValues: RideFormValues;
}

export function useRideFormScreen({ id, horseId }: RideFormParams): { query: QueryState; draft?: RideDraft } {
  const horses = useHorses();
  const rideQuery = useGetRideQuery(id ?? skipToken);
  const lastRideQuery = useGetLastRideQuery(horseId ? { horseId } : {});
  const query = combineQueries(horses.query, rideQuery, lastRideQuery);

  function buildDraft(): RideDraft | undefined {
    if (query.isLoading || query.isError) return undefined;
    const ride = rideQuery.data;
    if (id) return ride ? { ride, initialValues: convertRideToValues(ride) } : undefined;
    const lastRide = lastRideQuery.data ?? null;
    const horse =
      horses.activeHorses.find((active) => active.id === (horseId ?? lastRide?.horseId)) ??
      horses.activeHorses[0];
    return horse && { ride: null, initialValues: buildNewRideValues(horse.id, lastRide, new Date()) };
  }
  return { query, draft: useFirstValue(buildDraft()) };
}
