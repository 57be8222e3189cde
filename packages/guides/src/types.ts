export type GuideId = 'emergency' | 'vaccination' | 'deworming';

/** Articles are not in the Guides list. They open from the assistant's links. */
export type ArticleId = 'lameness' | 'seasons' | 'feeding' | 'fitness' | 'measurements' | 'care';

export type GuideUnits = 'metric' | 'imperial';

/** A screen that renders `body`, `rows`, `points`, `doNow` and `avoid`, in that order, shows any section. */
export interface GuideSection {
  /** Unique across all guides and articles. The assistant's `guideSectionIds` hold these. */
  id: string;
  heading: string;
  /** The opening paragraph. For an emergency, its signs. */
  body: string;
  rows?: { label: string; value: string }[];
  points?: string[];
  /** The chip label. Every emergency has `shortHeading`, `doNow` and `avoid`; no other section does. */
  shortHeading?: string;
  doNow?: string[];
  avoid?: string[];
  /** The `name` of an entry in `VACCINES`, which holds the group and the booster frequency. */
  vaccineName?: string;
  season?: 'spring' | 'summer' | 'fall' | 'winter';
  isWarning?: boolean;
}

export interface VitalSign {
  id: 'pulse' | 'breaths' | 'temperature' | 'gums' | 'gut-sounds';
  label: string;
  /** For an adult at rest. */
  normal: string;
  /** Present when `normal` is a numeric range. */
  unit?: string;
  callVet: string;
}

export interface GuideContent {
  id: GuideId | ArticleId;
  title: string;
  summary: string;
  disclaimer: string;
  sources: string[];
  sections: GuideSection[];
  /** Only the Emergency Card has these. */
  vitalSigns?: VitalSign[];
}
