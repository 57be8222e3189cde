import { formatCount } from '@hoofnote/domain/text';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';

import {
  buildCareDatesSchema,
  type CareDate,
  type CareDatesValues,
  convertToEvents,
  INITIAL_CARE_DATES,
} from '@/lib/forms/careDatesForm';

import { goBack } from './goBack';
import { usePlan } from './usePlan';
import { type FormSubmission, useRecordForm } from './useRecordForm';
import { useServices } from './useServices';
import { useToday } from './useToday';

export type CareDatesControl = Control<CareDatesValues, unknown, CareDatesValues>;

interface CareDatesForm {
  control: CareDatesControl;
  submission: FormSubmission;
  entries: CareDate[];
  /** How many health events a save creates. */
  eventCount: number;
  /** How many of those exceed the free limit. */
  excessCount: number;
  addVaccine: (vaccineName: string) => void;
}

export function useCareDatesForm(horseId: string): CareDatesForm {
  const { createId } = useServices();
  const remainingCount = usePlan().getRemaining('healthEvent') ?? Infinity;
  const { form, submission } = useRecordForm({
    schema: buildCareDatesSchema(useToday()),
    initialValues: INITIAL_CARE_DATES,
    isExisting: false,
    planSave(values) {
      const events = convertToEvents(values.entries, horseId);
      return {
        changes: events.map((fields) => ({ action: 'create', type: 'healthEvent', id: createId(), fields })),
        message: `${formatCount(events.length, 'health event')} saved`,
      };
    },
  });
  const { control } = form;
  const { append } = useFieldArray({ control, name: 'entries' });
  const entries = useWatch({ control, name: 'entries' });
  const eventCount = entries.filter((entry) => entry.date !== null).length;

  return {
    control,
    submission: eventCount > 0 ? submission : { ...submission, submit: goBack },
    entries,
    eventCount,
    excessCount: Math.max(0, eventCount - remainingCount),
    addVaccine: (vaccineName) =>
      append({ type: 'vaccination', vaccineName, date: null }, { shouldFocus: false }),
  };
}
