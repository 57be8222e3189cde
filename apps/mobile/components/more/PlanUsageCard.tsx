import { FREE_LIMITS, type LimitedType } from '@hoofnote/domain/plans';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIMITED_TYPE_LABELS } from '@/components/plan/PlanRemainder';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SideBySide } from '@/components/ui/SideBySide';
import { Column } from '@/components/ui/Stack';
import { RADII } from '@/constants/theme';
import { usePlan } from '@/hooks/usePlan';
import { createStyles } from '@/hooks/useTheme';

/** What is left of each free limit. */
export function PlanUsageCard({ lapsedNotice }: { lapsedNotice: string | null }): ReactElement {
  return (
    <Card>
      {lapsedNotice && <Notice tone="warning" text={lapsedNotice} />}
      <SideBySide>
        <LimitMeter type="horse" />
        <LimitMeter type="ride" />
        <LimitMeter type="healthEvent" />
      </SideBySide>
    </Card>
  );
}

function LimitMeter({ type }: { type: LimitedType }): ReactElement {
  const styles = useStyles();
  const remainingCount = usePlan().getRemaining(type);
  const limit = FREE_LIMITS[type];
  return (
    <Column accessible gap="xs">
      <AppText variant="row" color={remainingCount === 0 ? 'warning' : 'onSurface'}>
        {`${remainingCount ?? '–'} of ${limit} left`}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * (remainingCount ?? 0)) / limit}%` }]} />
      </View>
      <AppText variant="caption" color="onSurfaceMuted">
        {LIMITED_TYPE_LABELS[type]}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.outline },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
