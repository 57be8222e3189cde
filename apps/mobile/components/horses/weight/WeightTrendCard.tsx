import { formatDate } from '@hoofnote/domain/formatDates';
import { formatCount } from '@hoofnote/domain/text';
import { formatWeight } from '@hoofnote/domain/units';
import {
  describeWeightChange,
  describeWeightRange,
  getNewestCheck,
  selectLastYear,
  type WeightChecks,
} from '@hoofnote/domain/weightTrend';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Column, Row } from '@/components/ui/Stack';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

import { AXIS_LABEL_WIDTH, WeightChart } from './WeightChart';

const PERIOD_OPTIONS = [
  { value: true, label: 'All time' },
  { value: false, label: 'Latest year' },
];

export function WeightTrendCard({ checks: allChecks }: { checks: WeightChecks }): ReactElement {
  const today = useToday();
  const { units } = useUser();
  const [isAllTime, setIsAllTime] = useState(true);
  const lastYearChecks = selectLastYear(allChecks);
  const checks = isAllTime ? allChecks : lastYearChecks;
  const newest = getNewestCheck(checks);
  const axisDates = [...new Set([checks[0].date, newest.date])];
  const change = describeWeightChange(checks, units, today);

  return (
    <Card>
      <Column>
        <AppText variant="display">{formatWeight(newest.weightKg, units)}</AppText>
        <AppText variant="label" color="onSurfaceVariant">
          {change}
        </AppText>
      </Column>
      {lastYearChecks.length < allChecks.length && (
        <ChipGroup options={PERIOD_OPTIONS} selection={isAllTime} onPress={setIsAllTime} />
      )}
      <Column>
        <WeightChart
          checks={checks}
          description={`Chart of ${formatCount(checks.length, 'weight check')}. ${change}.`}
        />
        <Row
          style={{
            marginLeft: AXIS_LABEL_WIDTH,
            justifyContent: axisDates.length > 1 ? 'space-between' : 'center',
          }}
        >
          {axisDates.map((date) => (
            <AppText key={date} variant="tab" color="onSurfaceMuted">
              {formatDate(date, today)}
            </AppText>
          ))}
        </Row>
      </Column>
      {checks.length > 1 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {describeWeightRange(checks, units, today).join('\n')}
        </AppText>
      )}
    </Card>
  );
}
