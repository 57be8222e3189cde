import type { GuideContent, GuideId, GuideSection } from '@hoofnote/guides/types';
import type { Href } from 'expo-router';

import type { ToneIcon } from './icons';
import { ROUTES } from './routes';

export type GuideParams = { id: GuideContent['id']; sectionId?: string };

/** The address of a guide or an article, which opens at `sectionId` if given. */
export function buildGuideRoute({ id, sectionId }: GuideParams): Href {
  const params = sectionId ? { sectionId } : {};
  return id === 'emergency' ? ROUTES.emergency(params) : { pathname: '/guide', params: { id, ...params } };
}

export const GUIDE_ENTRIES: Record<GuideId, ToneIcon & { topics: string; entryLabel: string }> = {
  emergency: {
    icon: 'medical-bag',
    tone: 'error',
    topics: 'Colic, choke, laminitis, wounds',
    entryLabel: 'emergencies',
  },
  vaccination: {
    icon: 'needle',
    tone: 'violet',
    topics: 'Core and risk-based vaccines',
    entryLabel: 'vaccines',
  },
  deworming: { icon: 'pill', tone: 'success', topics: 'By season and egg count', entryLabel: 'seasons' },
};

export const SEASON_ICONS: Record<NonNullable<GuideSection['season']>, ToneIcon> = {
  spring: { icon: 'flower-tulip-outline', tone: 'success' },
  summer: { icon: 'weather-sunny', tone: 'warning' },
  fall: { icon: 'leaf-maple', tone: 'violet' },
  winter: { icon: 'snowflake', tone: 'teal' },
};
