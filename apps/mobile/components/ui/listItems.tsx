/** The items of a `ListScreen`. */
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

import { Divider } from './Divider';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export interface ListItem {
  key: string;
  render: () => ReactElement;
}

/** Any content, with the usual gap above it. */
export function buildBlockItem(key: string, content: ReactNode): ListItem {
  return { key, render: () => <View style={{ marginTop: SPACING.md }}>{content}</View> };
}

/** An optional heading, and `rows` drawn as one card. Each row is its own item, so a long card is virtualized. */
export function buildSectionItems<Row extends { id: string }>(
  key: string,
  heading: SectionHeaderProps | null,
  rows: Row[],
  renderRow: (row: Row) => ReactElement,
): ListItem[] {
  const rowItems = rows.map((row, index) => ({
    key: `${key}/${row.id}`,
    render: () => (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRow(row)}
      </CardSegment>
    ),
  }));
  return heading ? [buildBlockItem(key, <SectionHeader {...heading} />), ...rowItems] : rowItems;
}

function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surfaceOpaque,
    borderColor: colors.surfaceOutline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    marginTop: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: shadows.card,
  },
}));
