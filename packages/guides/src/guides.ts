// The JSON lives in the server's package, so that its wheel and the app's bundle share one source.
import care from '../../../apps/api/hoofnote/guides/content/care.json';
import deworming from '../../../apps/api/hoofnote/guides/content/deworming.json';
import emergency from '../../../apps/api/hoofnote/guides/content/emergency.json';
import feeding from '../../../apps/api/hoofnote/guides/content/feeding.json';
import fitness from '../../../apps/api/hoofnote/guides/content/fitness.json';
import lameness from '../../../apps/api/hoofnote/guides/content/lameness.json';
import measurements from '../../../apps/api/hoofnote/guides/content/measurements.json';
import seasons from '../../../apps/api/hoofnote/guides/content/seasons.json';
import vaccination from '../../../apps/api/hoofnote/guides/content/vaccination.json';
import type { GuideContent, GuideId, GuideSection, GuideUnits } from './types';

/** The guides of the Guides list, in display order. */
export const GUIDE_IDS: GuideId[] = ['emergency', 'vaccination', 'deworming'];

const CONTENT = [emergency, vaccination, deworming, lameness, seasons, feeding, fitness, measurements, care];

/** The JSON writes a measurement as `{metric text|imperial text}`. */
const MEASUREMENT_PATTERN = /\{([^{}|"]+)\|([^{}|"]+)\}/g;

function resolveMeasurements(replacement: '$1' | '$2'): GuideContent[] {
  return JSON.parse(JSON.stringify(CONTENT).replace(MEASUREMENT_PATTERN, replacement)) as GuideContent[];
}

const GUIDES_BY_UNITS = { metric: resolveMeasurements('$1'), imperial: resolveMeasurements('$2') };

/** Returns every guide and article, with measurements in `units`. */
export function listGuides(units: GuideUnits): GuideContent[] {
  return GUIDES_BY_UNITS[units];
}

export function findGuide(guideId: string, units: GuideUnits): GuideContent | undefined {
  return listGuides(units).find((guide) => guide.id === guideId);
}

/** Returns undefined for an unknown `sectionId`, which a newer server can send. */
export function findGuideSection(
  sectionId: string,
  units: GuideUnits,
): { guide: GuideContent; section: GuideSection } | undefined {
  for (const guide of listGuides(units)) {
    const section = guide.sections.find(({ id }) => id === sectionId);
    if (section) return { guide, section };
  }
  return undefined;
}
