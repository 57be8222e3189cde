import { MAX_LENGTH, RANGES } from '@hoofnote/domain/limits';
import { type DecimalSeparator, formatDecimalInput } from '@hoofnote/domain/numbers';
import type { RecordFields, Units } from '@hoofnote/domain/records';
import { convertFromKg, isHandsNotation } from '@hoofnote/domain/units';
import * as v from 'valibot';

import { buildOptionalNumber, buildOptionalText, buildOptionalWeight, buildRequiredText } from './validators';

type HorseFields = RecordFields<'horse'>;
type FieldName =
  'name' | 'breed' | 'color' | 'heightHands' | 'weightKg' | 'birthYear' | 'ownership' | 'feed' | 'tack';

export type HorseFormValues = Record<FieldName, string>;
export type HorseFormOutput = Pick<HorseFields, FieldName>;

interface HorseFormContext {
  units: Units;
  decimalSeparator: DecimalSeparator;
  currentYear: number;
}

export function convertHorseToValues(
  horse: HorseFields,
  { units, decimalSeparator }: HorseFormContext,
): HorseFormValues {
  return {
    name: horse.name,
    breed: horse.breed ?? '',
    color: horse.color ?? '',
    heightHands: formatDecimalInput(horse.heightHands, decimalSeparator),
    weightKg: formatDecimalInput(horse.weightKg && convertFromKg(horse.weightKg, units), decimalSeparator),
    birthYear: formatDecimalInput(horse.birthYear, decimalSeparator),
    ownership: horse.ownership ?? '',
    feed: horse.feed ?? '',
    tack: horse.tack ?? '',
  };
}

export function buildHorseSchema(
  horse: HorseFields,
  { units, decimalSeparator, currentYear }: HorseFormContext,
): v.GenericSchema<HorseFormValues, HorseFormOutput> {
  const { heightHands, year } = RANGES;
  return v.object({
    name: buildRequiredText('Enter your horse’s name.', MAX_LENGTH.horseName),
    breed: buildOptionalText(),
    color: buildOptionalText(),
    heightHands: v.pipe(
      buildOptionalNumber({
        ...heightHands,
        decimalSeparator,
        decimalCount: 2,
        unitPattern: /(hh?|hands)$/i,
        message: `Enter a height between ${heightHands.min} and ${heightHands.max} hands.`,
      }),
      v.check(
        (height) => height === null || isHandsNotation(height),
        'A hand has 4 inches, so heights end in .0, .1, .2 or .3.',
      ),
    ),
    weightKg: buildOptionalWeight(units, decimalSeparator, horse.weightKg),
    birthYear: buildOptionalNumber({
      min: year.min,
      max: currentYear,
      decimalSeparator,
      decimalCount: 0,
      message: `Enter a four-digit year, up to ${currentYear}.`,
    }),
    ownership: buildOptionalText(MAX_LENGTH.notes),
    feed: buildOptionalText(MAX_LENGTH.notes),
    tack: buildOptionalText(MAX_LENGTH.notes),
  });
}
