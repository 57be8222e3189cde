import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { EventType, ProviderRole } from '@hoofnote/domain/records';

import type { Tone } from './colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface ToneIcon {
  icon: IconName;
  tone: Tone;
}

export const EVENT_ICONS: Record<EventType, ToneIcon> = {
  farrier: { icon: 'horseshoe', tone: 'warning' },
  vet: { icon: 'stethoscope', tone: 'primary' },
  vaccination: { icon: 'needle', tone: 'violet' },
  deworming: { icon: 'pill', tone: 'success' },
  dental: { icon: 'tooth-outline', tone: 'teal' },
  bodywork: { icon: 'hand-heart', tone: 'teal' },
  injury: { icon: 'bandage', tone: 'error' },
  weight: { icon: 'scale', tone: 'primary' },
};

export const PROVIDER_ICONS: Record<ProviderRole, ToneIcon> = {
  vet: EVENT_ICONS.vet,
  farrier: EVENT_ICONS.farrier,
  dentist: EVENT_ICONS.dental,
  trainer: { icon: 'horse-human', tone: 'violet' },
  barnManager: { icon: 'barn', tone: 'success' },
  other: { icon: 'account-outline', tone: 'primary' },
};
