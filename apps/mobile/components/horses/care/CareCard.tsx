import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Divider } from '@/components/ui/Divider';
import { QueryContent } from '@/components/ui/QueryContent';
import { Column } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { useLogCare } from '@/hooks/useLogCare';
import { usePlan } from '@/hooks/usePlan';
import { useGetCareStatusQuery } from '@/store/queries/horseQueries';

import { CareRow } from './CareRow';
import { CareSummary } from './CareSummary';

/** Care at a glance. An archived horse has nothing due, so it shows only the last dates. */
export function CareCard({ horse }: { horse: Horse }): ReactElement {
  const query = useGetCareStatusQuery(horse.id);
  const { logCare } = useLogCare(horse.id);
  const { openNewRecord } = usePlan();
  const isActive = horse.archiveReason === null;
  const statuses = (query.data ?? []).map((status) => (isActive ? status : { ...status, nextDueDate: null }));

  return (
    <QueryContent query={query}>
      <Card style={{ paddingVertical: SPACING.md, gap: SPACING.sm }}>
        {isActive && (
          <>
            <CareSummary statuses={statuses} />
            {statuses.every((status) => status.lastDate === null) && (
              <Button
                variant="tonal"
                shape="pill"
                label="Enter last care dates"
                onPress={() => openNewRecord('healthEvent', ROUTES.careDates({ horseId: horse.id }))}
              />
            )}
            <Divider />
          </>
        )}
        <Disclosure label="Care at a glance">
          {isActive && (
            <AppText variant="caption" color="onSurfaceMuted">
              Tap a row to log that care.
            </AppText>
          )}
          <Column style={{ marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm }}>
            {statuses.map((status) => (
              <CareRow
                key={`${status.type}/${status.vaccineName}`}
                status={status}
                onLog={isActive ? () => logCare(status) : undefined}
              />
            ))}
          </Column>
        </Disclosure>
      </Card>
    </QueryContent>
  );
}
