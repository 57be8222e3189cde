import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { draftEnded, draftStarted } from '@/store/draftSlice';

import { useConfirm } from './useConfirm';
import { useAppDispatch } from './useStore';

/** Asks before the screen closes by its button, by Android back or by the iOS swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    dispatch(draftStarted());
    return () => void dispatch(draftEnded());
  }, [hasUnsavedChanges, dispatch]);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
