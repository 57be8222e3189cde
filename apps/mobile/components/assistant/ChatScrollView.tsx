import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lifts an inverted list by as much as the keyboard lifts the screen's footer. */
export function ChatScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} inverted offset={useSafeAreaInsets().bottom} />;
}
