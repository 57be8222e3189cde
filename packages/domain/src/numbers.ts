export type DecimalSeparator = '.' | ',';

const CURRENCY_SYMBOLS = /[$£€¥₹]/g;
/** Only before a group of three digits: "85 50" is not 8550. */
const GROUP_SPACING = /(\d)[\s'’](?=\d{3}(\D|$))/g;
const GROUPED_INTEGER = { '.': /^[1-9]\d{0,2}(\.\d{2,3})*\.\d{3}$/, ',': /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/ };

function getOtherSeparator(separator: DecimalSeparator): DecimalSeparator {
  return separator === '.' ? ',' : '.';
}

function parseWithSeparator(text: string, decimalSeparator: DecimalSeparator): number | null {
  const [integer = '', fraction = '', ...surplus] = text.split(decimalSeparator);
  const isIntegerValid =
    /^\d*$/.test(integer) || GROUPED_INTEGER[getOtherSeparator(decimalSeparator)].test(integer);
  if (!isIntegerValid || !/^\d*$/.test(fraction) || surplus.length > 0 || !/\d/.test(text)) return null;
  return Number(`${integer.replace(/\D/g, '')}.${fraction}`);
}

/**
 * Reads a non-negative number in the phone's notation, or returns null. The other notation applies only to text
 * that is invalid in the phone's, so "1,200" is 1200 in the US and "85,50" is 85.5 everywhere.
 */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const digits = text.replace(CURRENCY_SYMBOLS, '').trim().replace(GROUP_SPACING, '$1');
  return (
    parseWithSeparator(digits, decimalSeparator) ??
    parseWithSeparator(digits, getOtherSeparator(decimalSeparator))
  );
}

/** The text that an input field starts with, which `parseDecimal` reads back unchanged. */
export function formatDecimalInput(value: number | null, decimalSeparator: DecimalSeparator): string {
  return value === null ? '' : String(value).replace('.', decimalSeparator);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
