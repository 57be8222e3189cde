import type { Href } from 'expo-router';

export const HORSE_ROUTES = {
  careDates: (params: { horseId: string }): Href => ({ pathname: '/care-dates', params }),
  weightTrend: (params: { horseId: string }): Href => ({ pathname: '/weight-trend', params }),
};
