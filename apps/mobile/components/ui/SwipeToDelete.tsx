import type { RecordType } from '@hoofnote/domain/records';
import {
  type ComponentProps,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { useAppDispatch } from '@/hooks/useStore';
import { createStyles } from '@/hooks/useTheme';
import { toastShown } from '@/store/toastSlice';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 84;

// The library's types predate React 18, and omit `children`.
const Swipeable = SwipeRow as ComponentType<
  ComponentProps<typeof SwipeRow> & { children?: ReactNode; ref?: Ref<SwipeRow<unknown>> }
>;

interface SwipeToDeleteProps {
  type: RecordType;
  id: string;
  /** The toast, such as "Ride deleted". */
  message: string;
  children: ReactNode;
}

/** Swiping left uncovers Delete, which offers Undo. The record's form has the same action as a button. */
export function SwipeToDelete({ type, id, message, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const rowRef = useRef<SwipeRow<unknown>>(null);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      ref={rowRef}
      disableRightSwipe
      closeOnRowPress={false}
      recalculateHiddenLayout
      rightOpenValue={-ACTION_WIDTH}
      stopRightSwipe={-ACTION_WIDTH * 1.3}
      swipeGestureBegan={() => setIsOpen(true)}
      onRowDidClose={() => setIsOpen(false)}
    >
      <View style={[styles.back, isOpen && styles.open]}>
        {isOpen && (
          <Touchable
            accessibilityLabel="Delete"
            onPress={() => dispatch(toastShown({ message, pendingDelete: { type, id } }))}
            style={styles.action}
          >
            <Icon name="trash-can-outline" color="onHeader" size={24} />
          </Touchable>
        )}
      </View>
      <View style={styles.front}>
        {children}
        {isOpen && (
          <Pressable
            role="button"
            aria-label="Hide Delete"
            onPress={() => rowRef.current?.closeRow()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  back: { flex: 1, alignItems: 'flex-end' },
  open: { backgroundColor: colors.emergency },
  action: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
  front: { backgroundColor: colors.surfaceOpaque },
}));
