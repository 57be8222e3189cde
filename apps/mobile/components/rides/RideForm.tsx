import type { ReactElement } from 'react';

import { PlanRemainder } from '@/components/plan/PlanRemainder';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useRideForm } from '@/hooks/useRideForm';
import type { RideDraft } from '@/hooks/useRideFormScreen';

import { RideNotesCard } from './RideNotesCard';
import { RideRatingCard } from './RideRatingCard';
import { RideWhenCard } from './RideWhenCard';
import { RideWorkCard } from './RideWorkCard';

export function RideForm(draft: RideDraft): ReactElement {
  const { ride } = draft;
  const { control, submission, deleteRide } = useRideForm(draft);
  return (
    <FormScreen title={ride ? 'Edit ride' : 'Log ride'} submitLabel="Save ride" submission={submission}>
      <RideWhenCard control={control} />
      <RideWorkCard control={control} />
      <RideRatingCard control={control} />
      <RideNotesCard control={control} />
      {ride ? (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label="Delete ride"
          onPress={() => deleteRide(ride.id)}
        />
      ) : (
        <PlanRemainder type="ride" />
      )}
    </FormScreen>
  );
}
