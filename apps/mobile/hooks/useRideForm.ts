import type { RecordFields } from '@hoofnote/domain/records';
import type { Control } from 'react-hook-form';

import { pickChangedFields } from '@/lib/forms/changedFields';
import { buildRideSchema, type RideFormValues } from '@/lib/forms/rideForm';

import { useLocale } from './useLocale';
import { type FormSubmission, useRecordForm } from './useRecordForm';
import type { RideDraft } from './useRideFormScreen';
import { useServices } from './useServices';
import { useToday } from './useToday';

export type RideControl = Control<RideFormValues, unknown, RecordFields<'ride'>>;

interface RideForm {
  control: RideControl;
  submission: FormSubmission;
  deleteRide: (id: string) => void;
}

export function useRideForm({ ride, initialValues }: RideDraft): RideForm {
  const { createId } = useServices();
  const { form, submission, deleteWithUndo } = useRecordForm({
    schema: buildRideSchema(useToday(), useLocale().decimalSeparator),
    initialValues,
    isExisting: ride !== null,
    planSave: (fields) => ({
      changes: [
        ride
          ? { action: 'update', type: 'ride', id: ride.id, fields: pickChangedFields(fields, ride) }
          : { action: 'create', type: 'ride', id: createId(), fields },
      ],
      message: 'Ride saved',
    }),
  });
  return {
    control: form.control,
    submission,
    deleteRide: (id) => deleteWithUndo('ride', id, 'Ride deleted'),
  };
}
