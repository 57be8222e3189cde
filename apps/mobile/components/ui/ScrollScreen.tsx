import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { Screen, type ScreenFrameProps } from './Screen';

/** Without a footer, the submit button follows the last field and its hint. */
const INLINE_SUBMIT_HEIGHT = 88;

/** A screen of cards, which keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({
  children,
  ...frame
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Screen {...frame}>
      {(contentStyle, footerHeight) => (
        <KeyboardAwareScrollView
          bottomOffset={(frame.footer ? footerHeight : INLINE_SUBMIT_HEIGHT) + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[contentStyle, { gap: SPACING.md }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
    </Screen>
  );
}
