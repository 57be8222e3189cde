import type { Horse } from '@hoofnote/domain/records';
import { formatHeight, formatWeight } from '@hoofnote/domain/units';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';
import { useGetHorseTotalsQuery } from '@/store/queries/horseQueries';

import { HorseNotes } from './HorseNotes';

interface StatisticProps {
  label: string;
  value?: string | null;
  onPress?: () => void;
}

function Statistic({ label, value, onPress }: StatisticProps): ReactElement {
  const styles = useStyles();
  const spokenLabel = `${label}: ${value ?? 'not recorded'}`;
  const content = (
    <>
      <AppText variant="section">{value ?? '–'}</AppText>
      <Row gap="xs">
        <AppText variant="caption" color={onPress ? 'primary' : 'onSurfaceMuted'}>
          {label}
        </AppText>
        {onPress && <Icon name="chart-line" size={14} color="primary" />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable accessibilityLabel={`${spokenLabel}, show trend`} onPress={onPress} style={styles.statistic}>
      {content}
    </Touchable>
  ) : (
    <Column accessible role="group" accessibilityLabel={spokenLabel} style={styles.statistic}>
      {content}
    </Column>
  );
}

export function HorseProfileCard({ horse }: { horse: Horse }): ReactElement {
  const styles = useStyles();
  const { units } = useUser();
  const { data: totals } = useGetHorseTotalsQuery(horse.id);
  const weightKg = totals && (totals.checkedWeightKg ?? horse.weightKg);
  return (
    <Card style={styles.card}>
      <Row wrap>
        <Statistic label="Height" value={horse.heightHands ? formatHeight(horse.heightHands) : null} />
        <Statistic
          label="Weight"
          value={weightKg ? formatWeight(weightKg, units) : null}
          onPress={() => router.navigate(ROUTES.weightTrend({ horseId: horse.id }))}
        />
        <Statistic label="Rides" value={totals && String(totals.rideCount)} />
      </Row>
      <Divider />
      <Disclosure label="Feed, tack, ownership and ID">
        <HorseNotes horse={horse} />
      </Disclosure>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { backgroundColor: colors.surfaceOpaque, paddingVertical: SPACING.md, gap: SPACING.sm },
  statistic: { flexGrow: 1, minWidth: '30%', alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
