import type { ArchiveReason } from '@hoofnote/domain/horseProfile';
import { DEFAULT_FIELDS, type Horse, type RecordFields } from '@hoofnote/domain/records';
import { getYear } from '@hoofnote/domain/ridePeriods';
import { router } from 'expo-router';
import type { Control } from 'react-hook-form';

import { ROUTES } from '@/constants/routes';
import type { RecordChange } from '@/lib/database/changes';
import { pickChangedFields } from '@/lib/forms/changedFields';
import {
  buildHorseSchema,
  convertHorseToValues,
  type HorseFormOutput,
  type HorseFormValues,
} from '@/lib/forms/horseForm';

import { goBack } from './goBack';
import { useLocale } from './useLocale';
import { usePlan } from './usePlan';
import { type FormSubmission, type SavePlan, useRecordForm } from './useRecordForm';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useUser } from './useUser';

export type HorseControl = Control<HorseFormValues, unknown, HorseFormOutput>;

interface HorseForm {
  control: HorseControl;
  submission: FormSubmission;
  /** Also saves the form's edits, so that none is lost. */
  archiveHorse: (horse: Horse, reason: ArchiveReason) => void;
  deleteHorse: (horse: Horse) => void;
}

function buildUpdate(horse: Horse, fields: Partial<RecordFields<'horse'>>): RecordChange {
  return { action: 'update', type: 'horse', id: horse.id, fields: pickChangedFields(fields, horse) };
}

export function useHorseForm(initialHorse: Horse | null): HorseForm {
  const { createId } = useServices();
  const canAddEvents = usePlan().getRemaining('healthEvent') !== 0;
  const context = {
    units: useUser().units,
    decimalSeparator: useLocale().decimalSeparator,
    currentYear: getYear(useToday()),
  };

  function planSave(fields: HorseFormOutput): SavePlan {
    const message = `${fields.name} saved`;
    if (initialHorse) return { changes: [buildUpdate(initialHorse, fields)], message };
    const horseId = createId();
    return {
      changes: [{ action: 'create', type: 'horse', id: horseId, fields }],
      message,
      // The step replaces this form, so leaving it returns to the screen that opened the form.
      navigate: canAddEvents ? () => router.replace(ROUTES.careDates({ horseId })) : goBack,
    };
  }

  const { form, submission, saveAndClose } = useRecordForm({
    schema: buildHorseSchema(initialHorse ?? DEFAULT_FIELDS.horse, context),
    initialValues: convertHorseToValues(initialHorse ?? DEFAULT_FIELDS.horse, context),
    isExisting: initialHorse !== null,
    planSave,
  });

  return {
    control: form.control,
    submission,
    archiveHorse: (horse, archiveReason) =>
      void form.handleSubmit((fields) =>
        saveAndClose({
          changes: [buildUpdate(horse, { ...fields, archiveReason })],
          message: `${fields.name} archived`,
        }),
      )(),
    deleteHorse: ({ id, name }) =>
      saveAndClose({
        changes: [{ action: 'delete', type: 'horse', id }],
        message: `${name} deleted`,
        navigate: () => router.dismissTo(ROUTES.horses),
      }),
  };
}
