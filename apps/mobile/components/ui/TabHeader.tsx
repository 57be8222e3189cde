import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsCramped } from '@/hooks/useIsCramped';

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
  const isCramped = useIsCramped();
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" color="onHeaderVariant">
      {/* A space keeps the line's height while the subtitle loads. */}
      {subtitle || '\u00a0'}
    </AppText>
  );
  return (
    <HeaderPanel style={isCramped && styles.cramped}>
      <Column gap="xs">
        <Row wrap style={styles.titleRow}>
          <Column style={styles.titles}>
            {overline && (
              <AppText variant="overline" color="onHeaderVariant">
                {overline}
              </AppText>
            )}
            <AppText variant="title" color="onHeader" role="heading">
              {title}
            </AppText>
            {!isCramped && subtitleText}
          </Column>
          {actions}
        </Row>
        {/* Beside the actions, a long subtitle would push them to a line of their own. */}
        {isCramped && subtitleText}
      </Column>
      {children}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  cramped: { padding: 14, gap: SPACING.md },
  titleRow: { justifyContent: 'space-between' },
  titles: { gap: 2, flexShrink: 1 },
});
