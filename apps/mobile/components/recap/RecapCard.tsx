import { roundToDecimals } from '@hoofnote/domain/numbers';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure, type FigureProps } from '@/components/stats/Figure';
import { AppText } from '@/components/ui/AppText';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import type { YearRecap } from '@/lib/database/recap';

import { MonthBars } from './MonthBars';

const MAX_FRACTIONAL_HOURS = 10;

function describeTime(totalMinutes: number): FigureProps {
  if (totalMinutes < 60)
    return { label: totalMinutes === 1 ? 'Minute' : 'Minutes', value: String(totalMinutes) };
  const exactHours = totalMinutes / 60;
  const hours = roundToDecimals(exactHours, exactHours < MAX_FRACTIONAL_HOURS ? 1 : 0);
  return { label: hours === 1 ? 'Hour' : 'Hours', value: String(hours) };
}

/** `ref` is the view to capture. It has square corners, since apps fill transparent ones with black or white. */
export function RecapCard({ recap, ref }: { recap: YearRecap; ref: Ref<View> }): ReactElement {
  const figures = [
    describeTime(recap.totalMinutes),
    { label: 'Top discipline', value: recap.topDiscipline },
    { label: 'Best rating', value: `${recap.bestRating} / 10` },
    { label: recap.horseCount === 1 ? 'Horse' : 'Horses', value: String(recap.horseCount) },
  ];
  return (
    <View style={styles.frame}>
      {/* Android would flatten a view that only lays out its child, and could not capture it. */}
      <View ref={ref} collapsable={false}>
        <HeaderPanel style={styles.panel}>
          <Row style={styles.top}>
            <Column fill>
              <AppText variant="overline" color="onHeaderVariant">
                Year in the Saddle
              </AppText>
              <AppText variant="display" color="onHeader" role="heading">
                {recap.year}
              </AppText>
            </Column>
            <Icon name="horse-human" color="accent" size={92} />
          </Row>
          <Column accessible style={styles.count}>
            <AppText variant="display" color="accent" maxFontSizeMultiplier={1} style={styles.rideCount}>
              {recap.rideCount}
            </AppText>
            <AppText variant="section" color="onHeader">
              {recap.rideCount === 1 ? 'ride' : 'rides'}
            </AppText>
          </Column>
          <MonthBars rideCounts={recap.monthlyRideCounts} />
          <Row wrap gap="md" style={styles.top}>
            {figures.map((figure) => (
              <View key={figure.label} style={styles.figure}>
                <Figure {...figure} isOnHeader />
              </View>
            ))}
          </Row>
          <Row gap="xs" style={styles.signature}>
            <Icon name="horseshoe" color="accent" size={16} />
            <AppText variant="label" color="onHeader">
              Hoofnote
            </AppText>
          </Row>
        </HeaderPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.header, overflow: 'hidden' },
  panel: { borderRadius: 0, boxShadow: 'none', padding: SPACING.xxl, gap: SPACING.xl },
  top: { alignItems: 'flex-start' },
  count: { marginTop: -36 },
  rideCount: { fontSize: 80, lineHeight: 88, letterSpacing: -3 },
  figure: { minWidth: '46%', maxWidth: '100%' },
  signature: { justifyContent: 'flex-end' },
});
