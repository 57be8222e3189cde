import { type CompetitionSummary, formatRank } from '@hoofnote/domain/placings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';

import { Figure } from './Figure';
import { StatsCard } from './StatsCard';

export function CompetitionsCard({
  startCount,
  winCount,
  topThreeCount,
  bestRank,
}: CompetitionSummary): ReactElement {
  if (startCount === 0)
    return (
      <StatsCard
        title="Competitions"
        subtitle="None in this period. Switch on Competition when you log one."
      />
    );
  return (
    <StatsCard title="Competitions">
      <Row wrap gap="lg" style={styles.figures}>
        <Figure label={startCount === 1 ? 'Start' : 'Starts'} value={String(startCount)} />
        <Figure label={winCount === 1 ? 'Win' : 'Wins'} value={String(winCount)} />
        <Figure label="Top three" value={String(topThreeCount)} />
        {bestRank !== null && <Figure label="Best placing" value={formatRank(bestRank)} />}
      </Row>
    </StatsCard>
  );
}

const styles = StyleSheet.create({ figures: { justifyContent: 'space-between' } });
