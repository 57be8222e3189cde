/** "1 ride" or "3 rides". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that have a value: "12 Apr · Oakridge Forge". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "A", "A and B" or "A, B and C". */
export function joinNames(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Letters that Unicode does not decompose into a base letter and an accent, and the typographic apostrophe. */
const PLAIN_FORMS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', '’': "'" };

/** The form in which text is compared and searched: no case, accents or surplus white space. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđßæœ’]/g, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The normalized words of `search`, all of which a match must contain. */
export function splitSearchTerms(search = ''): string[] {
  return normalizeText(search).split(' ').filter(Boolean);
}

/** Trims `text`, and removes NUL and lone surrogates, which the server refuses. */
export function sanitizeText(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1').trim();
}

/** Keeps the first spelling of each name, comparing as `normalizeText`. */
export function removeDuplicateNames(names: string[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const name of names) {
    const key = normalizeText(name);
    if (!nameByKey.has(key)) nameByKey.set(key, name);
  }
  return [...nameByKey.values()];
}
