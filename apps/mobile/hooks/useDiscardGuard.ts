import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from './useConfirm';

/** Asks before the screen closes by its button, by Android back or by the iOS swipe. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
