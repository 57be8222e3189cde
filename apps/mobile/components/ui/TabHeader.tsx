import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { AppText } from './AppText';
import { HeaderPanel } from './HeaderPanel';
import { Column, Row } from './Stack';

interface TabHeaderProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Beside the title. */
  actions?: ReactNode;
  /** Under the title. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, subtitle, actions, children }: TabHeaderProps): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const lines = [
    overline && (
      <AppText key="overline" variant="overline" color="onHeaderVariant">
        {overline}
      </AppText>
    ),
    <AppText key="title" variant="title" color="onHeader" role="heading">
      {title}
    </AppText>,
    subtitle !== undefined && (
      <AppText key="subtitle" variant="caption" color="onHeaderVariant">
        {/* A space keeps the line's height while the subtitle loads. */}
        {subtitle || '\u00a0'}
      </AppText>
    ),
  ].filter(Boolean);
  // When space is short, only the first line stands beside the actions, and the others get the full width.
  const splitIndex = isNarrowLayout ? 1 : lines.length;
  return (
    <HeaderPanel style={isNarrowLayout && styles.narrow}>
      <Column>
        <Row style={styles.titleRow}>
          <Column style={styles.titles}>{lines.slice(0, splitIndex)}</Column>
          {actions}
        </Row>
        {lines.slice(splitIndex)}
      </Column>
      {children}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  narrow: { padding: 14, gap: SPACING.md },
  titleRow: { flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
  titles: { gap: 2, flexShrink: 1 },
});
