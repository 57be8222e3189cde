import { FREE_LIMITS, isPro, type LimitedType } from '@hoofnote/domain/plans';
import { type Href, router } from 'expo-router';

import { type ProFeature, ROUTES } from '@/constants/routes';
import { reclaimFreeSlot } from '@/store/pendingDeleteThunks';
import { useGetPlanUsageQuery } from '@/store/queries/recordQueries';

import { useAppDispatch } from './useStore';
import { useUser } from './useUser';

interface Plan {
  isPro: boolean;
  /** Null when the plan has no limit. */
  getRemaining: (type: LimitedType) => number | null;
  /** Opens the form at `href`, or the Paywall at the free limit. */
  openNewRecord: (type: LimitedType, href: Href) => void;
  /** Opens `href` for Pro, and the Paywall otherwise. */
  openProFeature: (feature: ProFeature, href: Href) => void;
}

export function usePlan(): Plan {
  const dispatch = useAppDispatch();
  const hasPro = isPro(useUser(), new Date());
  const { data: usage } = useGetPlanUsageQuery();

  function getRemaining(type: LimitedType): number | null {
    return hasPro || !usage ? null : FREE_LIMITS[type] - usage[type];
  }

  function openNewRecord(type: LimitedType, href: Href): void {
    if (getRemaining(type) !== 0) return router.navigate(href);
    dispatch(reclaimFreeSlot(type)).then(
      () => router.navigate(href),
      () => router.navigate(ROUTES.paywall({ reason: type })),
    );
  }

  return {
    isPro: hasPro,
    getRemaining,
    openNewRecord,
    openProFeature: (feature, href) => router.navigate(hasPro ? href : ROUTES.paywall({ reason: feature })),
  };
}
