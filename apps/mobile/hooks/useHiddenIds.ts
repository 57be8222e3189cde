import { useAppSelector } from './useStore';

/** The ids of the records that screens leave out, because their delete is pending or done. */
export function useHiddenIds(): string[] {
  return useAppSelector((state) => state.toast.hiddenIds);
}
