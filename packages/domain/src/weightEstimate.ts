import type { Units } from './records';
import { convertToKg } from './units';

const CM_PER_INCH = 2.54;
const ADULT_HORSE_DIVISOR = 330;

/** The tape formula for an adult horse: pounds = girth² × length ÷ 330, in inches. Metric lengths are in cm. */
export function estimateWeightKg(girth: number, length: number, units: Units): number {
  const inchesPerUnit = units === 'metric' ? 1 / CM_PER_INCH : 1;
  const pounds = ((girth * inchesPerUnit) ** 2 * length * inchesPerUnit) / ADULT_HORSE_DIVISOR;
  return convertToKg(pounds, 'imperial');
}
