import { normalizeText } from './text';

const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const RANK_BY_WORD = new Map([
  ...ORDINAL_WORDS.map((word, index) => [word, index + 1] as const),
  ['won', 1],
  ['win', 1],
  ['winner', 1],
  ['champion', 1],
  ['reserve champion', 2],
  ['runner up', 2],
  ['runner-up', 2],
]);

const PREFIX = /(?:(?:joint|equal|tied(?: for)?|placed|came|finished|no\.?) |[=#t]-? ?)?/;
const RANK = new RegExp(`(?:([1-9]\\d{0,2})(?: ?(?:st|nd|rd|th))?|(${[...RANK_BY_WORD.keys()].join('|')}))`);
/** What may follow a rank. It excludes scores and heights, such as "68.5%", "4 faults" and "1.10 m". */
const SUFFIX =
  /(?:[^a-z\d%]*$|[.,]? (?:place|prize|overall|equal|of|out of|in|at|on|with)\b| ?[/(]|[,;:] | [-–] )/;
const PLACING_PATTERN = new RegExp(`^${PREFIX.source}${RANK.source}${SUFFIX.source}`);

/** Reads "1", "1st", "First" or "1st of 12" as 1. Returns null for text that names no rank, such as "Clear". */
export function parsePlacing(placing: string | null): number | null {
  const [, digits, word = ''] = PLACING_PATTERN.exec(normalizeText(placing ?? '')) ?? [];
  return digits ? Number(digits) : (RANK_BY_WORD.get(word) ?? null);
}

/** "1st", "2nd", "11th" or "23rd". */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

export interface CompetitionSummary {
  startCount: number;
  winCount: number;
  topThreeCount: number;
  bestRank: number | null;
}

/** `placings` holds the number of competition rides for each placing, as it was typed. */
export function summarizeCompetitions(
  placings: { placing: string | null; rideCount: number }[],
): CompetitionSummary {
  const summary: CompetitionSummary = { startCount: 0, winCount: 0, topThreeCount: 0, bestRank: null };
  for (const { placing, rideCount } of placings) {
    summary.startCount += rideCount;
    const rank = parsePlacing(placing);
    if (rank === null) continue;
    if (rank === 1) summary.winCount += rideCount;
    if (rank <= 3) summary.topThreeCount += rideCount;
    summary.bestRank = Math.min(summary.bestRank ?? rank, rank);
  }
  return summary;
}
