import type { GuideId, GuideSection } from '@hoofnote/guides/types';

import type { ToneIcon } from './icons';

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
