import { useAppSelector } from './useStore';

/** A screen outside the signed-in group checks this first: the user and cached queries outlast the session. */
export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.status === 'signedIn');
}
