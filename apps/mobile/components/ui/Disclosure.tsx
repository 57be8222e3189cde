import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  /** Keeps it open, such as while a field inside has an error. */
  isForcedOpen?: boolean;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** A line in a card that shows and hides what follows it. */
export function Disclosure({
  label,
  isForcedOpen,
  isInitiallyOpen = false,
  children,
}: DisclosureProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <>
      <Touchable
        accessibilityLabel={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <AppText variant="row" color="onSurfaceVariant">
          {label}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
});
