import { type CalendarDate, getLatestRecordDate, toCalendarDate } from '@hoofnote/domain/calendar';
import { MAX_LENGTH, RANGES } from '@hoofnote/domain/limits';
import type { DecimalSeparator } from '@hoofnote/domain/numbers';
import type { RecordFields, Ride } from '@hoofnote/domain/records';
import * as v from 'valibot';

import { buildOptionalNumber, buildOptionalText, buildRequiredText, requireNumber } from './validators';

export const LISTED_DISCIPLINES = [
  'Flatwork',
  'Dressage',
  'Show jumping',
  'Trail',
  'Hack',
  'Groundwork',
  'Lesson',
  'Pole work',
  'Cross-country',
  'Eventing',
  'Hunter',
  'Endurance',
  'Reining',
  'Western pleasure',
  'Barrels',
  'Driving',
];

export interface RideFormValues {
  horseId: string;
  startedAt: string;
  durationMin: string;
  discipline: string;
  rating: number | null;
  notes: string;
  isCompetition: boolean;
  placing: string;
}

const DEFAULT_DURATION_MIN = 45;
const DURATION_MESSAGE = `Enter whole minutes, from ${RANGES.durationMin.min} to ${RANGES.durationMin.max}.`;
const RATING_MESSAGE = `Rate the ride from ${RANGES.rating.min} to ${RANGES.rating.max}.`;

export function convertRideToValues(ride: Ride): RideFormValues {
  const { horseId, startedAt, discipline, rating, isCompetition } = ride;
  const texts = {
    durationMin: String(ride.durationMin),
    notes: ride.notes ?? '',
    placing: ride.placing ?? '',
  };
  return { horseId, startedAt, discipline, rating, isCompetition, ...texts };
}

/** A new ride repeats `lastRide`, except for its rating. */
export function buildNewRideValues(horseId: string, lastRide: Ride | null, now: Date): RideFormValues {
  return {
    horseId,
    startedAt: now.toISOString(),
    durationMin: String(lastRide?.durationMin ?? DEFAULT_DURATION_MIN),
    discipline: lastRide?.discipline ?? '',
    rating: null,
    notes: '',
    isCompetition: false,
    placing: '',
  };
}

export function buildRideSchema(
  today: CalendarDate,
  decimalSeparator: DecimalSeparator,
): v.GenericSchema<RideFormValues, RecordFields<'ride'>> {
  const durationRules = {
    ...RANGES.durationMin,
    decimalSeparator,
    decimalCount: 0,
    message: DURATION_MESSAGE,
  };
  return v.pipe(
    v.object({
      horseId: v.pipe(v.string(), v.nonEmpty('Choose a horse.')),
      startedAt: v.pipe(
        v.string(),
        v.check(
          (instant) => toCalendarDate(instant) <= getLatestRecordDate(today),
          'Choose tomorrow at the latest.',
        ),
      ),
      durationMin: requireNumber(
        buildOptionalNumber({ ...durationRules, unitPattern: /mins?$/i }),
        DURATION_MESSAGE,
      ),
      discipline: buildRequiredText('Choose a discipline, or type your own.'),
      rating: v.pipe(
        v.number(RATING_MESSAGE) as v.GenericSchema<number | null, number>,
        v.minValue(RANGES.rating.min, RATING_MESSAGE),
        v.maxValue(RANGES.rating.max, RATING_MESSAGE),
      ),
      notes: buildOptionalText(MAX_LENGTH.notes),
      isCompetition: v.boolean(),
      placing: buildOptionalText(),
    }),
    v.transform((ride) => ({ ...ride, placing: ride.isCompetition ? ride.placing : null })),
  );
}
