import type { Horse } from '@hoofnote/domain/records';
import { formatWeight, getWeightUnit } from '@hoofnote/domain/units';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { PickerField } from '@/components/ui/fields/PickerField';
import { TextField } from '@/components/ui/fields/TextField';
import { SideBySide } from '@/components/ui/SideBySide';
import { ROUTES } from '@/constants/routes';
import { useField } from '@/hooks/useField';
import type { HorseControl } from '@/hooks/useHorseForm';
import { useLogCare } from '@/hooks/useLogCare';
import { useUser } from '@/hooks/useUser';
import { useGetHorseTotalsQuery } from '@/store/queries/horseQueries';

/** Nothing is logged for an archived horse, so its field opens the past checks instead. */
function CheckedWeightField({ horse, weightKg }: { horse: Horse; weightKg: number }): ReactElement {
  const text = formatWeight(weightKg, useUser().units);
  const { logWeight } = useLogCare(horse.id);
  const action = horse.archiveReason
    ? {
        hint: 'Tap to see the checks',
        onPress: () => router.navigate(ROUTES.weightTrend({ horseId: horse.id })),
      }
    : { hint: 'Tap to log a new check', onPress: logWeight };
  return <PickerField label="Weight" icon="scale" text={text} {...action} />;
}

export function HorseSizeCard({
  control,
  horse,
}: {
  control: HorseControl;
  horse: Horse | null;
}): ReactElement {
  const { units } = useUser();
  const weight = useField(control, 'weightKg');
  const checkedWeightKg = useGetHorseTotalsQuery(horse?.id ?? skipToken).data?.checkedWeightKg;
  return (
    <Card>
      <SideBySide>
        <TextField label="Height" {...useField(control, 'heightHands')} inputMode="decimal" unit="hands" />
        {horse && checkedWeightKg ? (
          <CheckedWeightField horse={horse} weightKg={checkedWeightKg} />
        ) : (
          <TextField label="Weight" {...weight} inputMode="decimal" unit={getWeightUnit(units)} />
        )}
      </SideBySide>
      <TextField label="Birth year" {...useField(control, 'birthYear')} inputMode="numeric" />
    </Card>
  );
}
