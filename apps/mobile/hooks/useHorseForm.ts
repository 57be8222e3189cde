import { DEFAULT_FIELDS, type Horse } from '@hoofnote/domain/records';
import type { Control } from 'react-hook-form';

import { pickChangedFields } from '@/lib/forms/changedFields';
import {
  buildHorseSchema,
  convertHorseToValues,
  type HorseFormOutput,
  type HorseFormValues,
} from '@/lib/forms/horseForm';

import { useLocale } from './useLocale';
import { type FormSubmission, useRecordForm } from './useRecordForm';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useUser } from './useUser';

export type HorseControl = Control<HorseFormValues, unknown, HorseFormOutput>;

export function useHorseForm(horse: Horse | null): { control: HorseControl; submission: FormSubmission } {
  const { createId } = useServices();
  const context = {
    units: useUser().units,
    decimalSeparator: useLocale().decimalSeparator,
    currentYear: parseInt(useToday()),
  };
  const { form, submission } = useRecordForm({
    schema: buildHorseSchema(horse ?? DEFAULT_FIELDS.horse, context),
    initialValues: convertHorseToValues(horse ?? DEFAULT_FIELDS.horse, context),
    isExisting: horse !== null,
    planSave: (fields) => ({
      changes: [
        horse
          ? { action: 'update', type: 'horse', id: horse.id, fields: pickChangedFields(fields, horse) }
          : { action: 'create', type: 'horse', id: createId(), fields },
      ],
      message: `${fields.name} saved`,
    }),
  });
  return { control: form.control, submission };
}
