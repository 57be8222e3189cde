/** Valibot schemas for what people type. Their messages are shown at the field. */
import { MAX_LENGTH, RANGES } from '@hoofnote/domain/limits';
import { type DecimalSeparator, parseDecimal, roundToDecimals } from '@hoofnote/domain/numbers';
import type { Units } from '@hoofnote/domain/records';
import { sanitizeText } from '@hoofnote/domain/text';
import { convertFromKg, convertToKg, getWeightRange, getWeightUnit } from '@hoofnote/domain/units';
import * as v from 'valibot';

type TextSchema<Output> = v.GenericSchema<string, Output>;

function buildText(maxLength: number): TextSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.maxLength(maxLength, (issue) => `Use ${maxLength} characters or fewer. This has ${issue.received}.`),
  );
}

export function buildRequiredText(
  emptyMessage: string,
  maxLength: number = MAX_LENGTH.label,
): TextSchema<string> {
  return v.pipe(buildText(maxLength), v.nonEmpty(emptyMessage));
}

/** Blank text becomes null. */
export function buildOptionalText(maxLength: number = MAX_LENGTH.label): TextSchema<string | null> {
  return v.pipe(
    buildText(maxLength),
    v.transform((text) => text || null),
  );
}

interface NumberRules {
  decimalSeparator: DecimalSeparator;
  min: number;
  max: number;
  decimalCount: number;
  /** Matches a unit that people type after the number. */
  unitPattern?: RegExp;
  /** Shown for anything but a number in range. */
  message: string;
}

/** Blank text becomes null. */
export function buildOptionalNumber(rules: NumberRules): TextSchema<number | null> {
  const { decimalSeparator, min, max, decimalCount, unitPattern, message } = rules;
  return v.pipe(
    v.string(),
    v.trim(),
    v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
      if (text === '') return null;
      const value = parseDecimal(unitPattern ? text.replace(unitPattern, '') : text, decimalSeparator);
      if (value !== null && value >= min && value <= max && roundToDecimals(value, decimalCount) === value)
        return value;
      addIssue({ message });
      return NEVER;
    }),
  );
}

export function requireNumber(schema: TextSchema<number | null>, emptyMessage: string): TextSchema<number> {
  return v.pipe(schema, v.number(emptyMessage) as v.GenericSchema<number | null, number>);
}

/** Reads a weight in `units` as kg. Text that still shows `storedKg` gives exactly that, despite rounding. */
export function buildOptionalWeight(
  units: Units,
  decimalSeparator: DecimalSeparator,
  storedKg: number | null,
): TextSchema<number | null> {
  const { min, max } = getWeightRange(units);
  const shownWeight = storedKg === null ? null : convertFromKg(storedKg, units);
  return v.pipe(
    buildOptionalNumber({
      decimalSeparator,
      min: Math.min(min, shownWeight ?? min),
      max: Math.max(max, shownWeight ?? max),
      decimalCount: 2,
      unitPattern: units === 'metric' ? /kgs?$/i : /lbs?$/i,
      message: `Enter a weight between ${min} and ${max} ${getWeightUnit(units)}.`,
    }),
    v.transform((weight) => {
      if (weight === null) return null;
      return weight === shownWeight ? storedKg : convertToKg(weight, units);
    }),
  );
}

export const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const emailSchema = v.pipe(
  buildRequiredText(EMAIL_MESSAGE, MAX_LENGTH.email),
  v.regex(EMAIL_PATTERN, EMAIL_MESSAGE),
);

const { min: minPasswordLength, max: maxPasswordLength } = RANGES.passwordLength;

export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(minPasswordLength, `Use at least ${minPasswordLength} characters.`),
  v.maxLength(maxPasswordLength, `Use ${maxPasswordLength} characters or fewer.`),
);
