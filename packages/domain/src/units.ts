import { RANGES } from './limits';
import { roundToDecimals } from './numbers';
import type { Units } from './records';

const KG_PER_POUND = 0.45359237;

export function getWeightUnit(units: Units): 'kg' | 'lb' {
  return units === 'metric' ? 'kg' : 'lb';
}

export function convertFromKg(weightKg: number, units: Units): number {
  return units === 'metric' ? roundToDecimals(weightKg, 1) : Math.round(weightKg / KG_PER_POUND);
}

export function convertToKg(weight: number, units: Units): number {
  return units === 'metric' ? weight : roundToDecimals(weight * KG_PER_POUND, 2);
}

/** The valid weights in `units`, rounded inwards so that both ends convert to a valid weight in kg. */
export function getWeightRange(units: Units): { min: number; max: number } {
  const { min, max } = RANGES.weightKg;
  return units === 'metric'
    ? { min, max }
    : { min: Math.ceil(min / KG_PER_POUND), max: Math.floor(max / KG_PER_POUND) };
}

export function formatWeight(weightKg: number, units: Units): string {
  return `${convertFromKg(weightKg, units)} ${getWeightUnit(units)}`;
}

/** The digit after the point counts inches, and a hand has four: 15.2 is 15 hands 2 inches. */
export function isHandsNotation(heightHands: number): boolean {
  return [0, 0.1, 0.2, 0.3].includes(roundToDecimals(heightHands % 1, 6));
}

export function formatHeight(heightHands: number): string {
  return `${heightHands} hh`;
}
