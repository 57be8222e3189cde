/** The address of every screen, with the parameters that it reads. */
import type { LimitedType } from '@hoofnote/domain/plans';
import type { EventType, ProviderRole } from '@hoofnote/domain/records';
import type { GuideContent } from '@hoofnote/guides/types';
import type { Href } from 'expo-router';

export type ProFeature = 'stats' | 'recap' | 'export' | 'assistant' | 'summary';
export type PaywallReason = LimitedType | ProFeature;

export type GuideParams = { id: GuideContent['id']; sectionId?: string };
export type RideFormParams = { id?: string; horseId?: string };
export type ProviderFormParams = {
  id?: string;
  role?: ProviderRole;
  /** The id to give a new provider, so that the calling form can select it. */
  newId?: string;
};
export type HealthEventFormParams = {
  id?: string;
  horseId?: string;
  type?: EventType;
  vaccineName?: string;
  /** Comma-separated ids of the due items that this visit is for. */
  dueIds?: string;
};

function buildRoute<Params extends Record<string, string | undefined>>(
  pathname: string,
): (params?: Params) => Href {
  return (params) => ({ pathname, params });
}

export const ROUTES = {
  signIn: '/sign-in',
  signUp: '/sign-up',
  resetPassword: buildRoute<{ email?: string }>('/reset-password'),
  dashboard: '/',
  horses: '/horses',
  rides: '/rides',
  health: '/health',
  horse: buildRoute<{ id: string }>('/horse'),
  horseForm: buildRoute<{ id?: string }>('/horse-form'),
  careDates: buildRoute<{ horseId: string }>('/care-dates'),
  weightTrend: buildRoute<{ horseId: string }>('/weight-trend'),
  rideForm: buildRoute<RideFormParams>('/ride-form'),
  healthEventForm: buildRoute<HealthEventFormParams>('/health-event-form'),
  dueItem: buildRoute<{ id: string }>('/due-item'),
  costs: '/costs',
  exports: '/exports',
  stats: '/stats',
  recap: '/recap',
  providers: '/providers',
  provider: buildRoute<{ id: string }>('/provider'),
  providerForm: buildRoute<ProviderFormParams>('/provider-form'),
  guides: '/guides',
  guide: buildRoute<GuideParams>('/guide'),
  emergency: buildRoute<{ sectionId?: string }>('/emergency'),
  assistant: buildRoute<{ horseId?: string }>('/assistant'),
  settings: '/settings',
  reminders: '/reminders',
  changePassword: '/change-password',
  deleteAccount: '/delete-account',
  backup: '/backup',
  paywall: buildRoute<{ reason?: PaywallReason }>('/paywall'),
} as const;

/** The address of a guide or an article, which opens at `sectionId` if given. */
export function buildGuideRoute({ id, sectionId }: GuideParams): Href {
  const params = sectionId ? { sectionId } : {};
  return id === 'emergency' ? ROUTES.emergency(params) : ROUTES.guide({ id, ...params });
}
