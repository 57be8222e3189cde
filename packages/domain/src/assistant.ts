/** The server's limits for the assistant. */
export const DAILY_QUESTION_LIMIT = 30;
export const MAX_QUESTION_LENGTH = 2000;

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ' ').length;
}
