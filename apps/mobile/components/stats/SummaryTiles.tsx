import { formatAverageRating, getAverageDuration, type RideStats } from '@hoofnote/domain/rideStats';
import { formatCount } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Figure, type FigureProps } from './Figure';

export function SummaryTiles({ totals, streakWeekCount }: RideStats): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const figures: FigureProps[] = [
    { label: 'Streak', value: `${streakWeekCount} wk`, spokenValue: formatCount(streakWeekCount, 'week') },
    { label: 'Avg duration', value: `${getAverageDuration(totals)} min` },
    { label: 'Avg rating', value: formatAverageRating(totals) },
  ];
  return (
    <Row wrap>
      {figures.map((figure) => (
        <Card key={figure.label} style={[styles.tile, isNarrowLayout ? styles.narrowTile : styles.equalTile]}>
          <Figure {...figure} />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md },
  narrowTile: { paddingHorizontal: SPACING.sm },
  equalTile: { flexBasis: 0 },
});
