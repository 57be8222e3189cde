import { getEventTitle } from '@hoofnote/domain/labels';
import type { EventType, HealthEvent } from '@hoofnote/domain/records';
import { useEffect, useRef } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import type { RecordChange } from '@/lib/database/changes';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { buildVisitSchema, type EventFields } from '@/lib/forms/visit/visitSchema';
import type { VisitValues } from '@/lib/forms/visit/visitValues';

import type { VisitDraft } from './useHealthEventFormScreen';
import { useLocale } from './useLocale';
import { useMoney } from './useMoney';
import { type FormSubmission, type SavePlan, useRecordForm } from './useRecordForm';
import { useServices } from './useServices';
import { useToday } from './useToday';
import { useUser } from './useUser';
import { useVisitHistory, type VisitHistory } from './useVisitHistory';

/** What each card of the Health Event Form gets. */
export interface VisitCardProps {
  control: Control<VisitValues, unknown, { events: EventFields[] }>;
  values: VisitValues;
  /** The event being edited, or null for a new visit. */
  event: HealthEvent | null;
}

interface HealthEventForm {
  card: VisitCardProps;
  history: VisitHistory;
  submission: FormSubmission;
  changeType: (type: EventType) => void;
  deleteEvent: (id: string) => void;
}

export function useHealthEventForm(draft: VisitDraft): HealthEventForm {
  const { event, initialValues, lastProviderIds } = draft;
  const { createId } = useServices();
  const schema = buildVisitSchema({
    event,
    today: useToday(),
    units: useUser().units,
    decimalSeparator: useLocale().decimalSeparator,
    costDecimalCount: useMoney().decimalCount,
  });
  const { form, submission, deleteWithUndo } = useRecordForm({
    schema,
    initialValues,
    isExisting: event !== null,
    planSave,
  });
  const values = useWatch({ control: form.control }) as VisitValues;
  const history = useVisitHistory(values, draft);
  // Weights and egg counts share one form value, so each type's numbers are kept here while another type is chosen.
  const measurementsByTypeRef = useRef<Partial<Record<EventType, VisitValues['measurements']>>>({});

  // react-hook-form revalidates only the changed field, but several of this form's errors depend on other fields.
  useEffect(() => {
    const invalidNames = Object.keys(form.formState.errors) as (keyof VisitValues)[];
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }, [form, values]);

  function planSave({ events }: { events: EventFields[] }): SavePlan {
    const writes = events.map((fields): RecordChange =>
      event
        ? { action: 'update', type: 'healthEvent', id: event.id, fields: pickChangedFields(fields, event) }
        : { action: 'create', type: 'healthEvent', id: createId(), fields },
    );
    const completions = (values.completesFollowUp ? history.completed.byChoice : []).map(
      ({ id }): RecordChange => ({
        action: 'update',
        type: 'healthEvent',
        id,
        fields: { followUpDone: true },
      }),
    );
    const subject =
      events.length === 1 && events[0] ? getEventTitle(events[0]) : `${events.length} health events`;
    return { changes: [...writes, ...completions], message: `${subject} saved` };
  }

  /** A prefilled provider follows the type, and one that the user chose stays. */
  function changeType(type: EventType): void {
    if (type === values.type) return;
    const prefilledIds = [initialValues.providerId, lastProviderIds[values.type] ?? ''];
    if (!event && prefilledIds.includes(values.providerId))
      form.setValue('providerId', lastProviderIds[type] ?? '');
    measurementsByTypeRef.current[values.type] = values.measurements;
    form.setValue('measurements', measurementsByTypeRef.current[type] ?? {});
    form.setValue('type', type, { shouldDirty: true });
    form.clearErrors();
  }

  return {
    card: { control: form.control, values, event },
    history,
    submission,
    changeType,
    deleteEvent: (id) => deleteWithUndo('healthEvent', id, 'Health event deleted'),
  };
}
