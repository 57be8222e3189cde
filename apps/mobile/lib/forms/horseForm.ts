import { type Sex, SEX_LABELS } from '@hoofnote/domain/horseProfile';
import { MAX_LENGTH, RANGES } from '@hoofnote/domain/limits';
import { type DecimalSeparator, formatDecimalInput } from '@hoofnote/domain/numbers';
import type { RecordFields, Units } from '@hoofnote/domain/records';
import { convertFromKg, isHandsNotation } from '@hoofnote/domain/units';
import * as v from 'valibot';

import { buildOptionalNumber, buildOptionalText, buildOptionalWeight, buildRequiredText } from './validators';

type HorseFields = RecordFields<'horse'>;
export type HorseFormOutput = Omit<HorseFields, 'archiveReason'>;
type ChosenFields = Pick<HorseFields, 'photoUri' | 'sex'>;
export type HorseFormValues = ChosenFields &
  Record<Exclude<keyof HorseFormOutput, keyof ChosenFields>, string>;

export const LISTED_BREEDS = [
  'American Paint Horse',
  'Andalusian',
  'Appaloosa',
  'Arabian',
  'Clydesdale',
  'Cob',
  'Connemara',
  'Dutch Warmblood',
  'Fjord',
  'Friesian',
  'Haflinger',
  'Hanoverian',
  'Icelandic',
  'Irish Draught',
  'Irish Sport Horse',
  'Miniature Horse',
  'Morgan',
  'Mustang',
  'Quarter Horse',
  'Shetland Pony',
  'Standardbred',
  'Tennessee Walking Horse',
  'Thoroughbred',
  'Warmblood',
  'Welsh Pony',
];

export const LISTED_COLORS = [
  'Bay',
  'Black',
  'Brown',
  'Buckskin',
  'Chestnut',
  'Cremello',
  'Dark bay',
  'Dun',
  'Gray',
  'Palomino',
  'Piebald',
  'Pinto',
  'Roan',
  'Skewbald',
  'Sorrel',
];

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
    photoUri: horse.photoUri,
    sex: horse.sex,
    registeredName: horse.registeredName ?? '',
    microchip: horse.microchip ?? '',
    passportNumber: horse.passportNumber ?? '',
    insurer: horse.insurer ?? '',
    medicalAlerts: horse.medicalAlerts ?? '',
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
    photoUri: v.nullable(v.string()),
    sex: v.nullable(v.picklist(Object.keys(SEX_LABELS) as Sex[])),
    registeredName: buildOptionalText(),
    microchip: buildOptionalText(),
    passportNumber: buildOptionalText(),
    insurer: buildOptionalText(),
    medicalAlerts: buildOptionalText(MAX_LENGTH.notes),
  });
}
