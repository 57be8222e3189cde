/** Contacts apps wrap a copied number in invisible direction marks. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
/** A slash follows an area code in German numbers, and separates two numbers anywhere else. */
const AREA_CODE_SLASH = /^(\D*(?:\d[\s()-]*){2,6})\//;

/** The first number in `phone` as a dialer takes it: without an extension, a note, or the "(0)" after a country code. */
export function getDialableNumber(phone: string): string {
  const text = phone
    .replace(DIRECTION_MARKS, '')
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(AREA_CODE_SLASH, '$1');
  const [number = ''] = /\+?\d[\d\s().‐‑–-]*/.exec(text) ?? [];
  return number.replace(/[^\d+]/g, '');
}
