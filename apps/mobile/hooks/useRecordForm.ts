import type { RecordType } from '@hoofnote/domain/records';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import isEqual from 'lodash.isequal';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import type { RecordChange } from '@/lib/database/changes';
import { createResolver } from '@/lib/forms/resolver';
import { saveRecords } from '@/store/recordThunks';
import { toastShown } from '@/store/toastSlice';

import { goBack } from './goBack';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useAppDispatch } from './useStore';

export interface SavePlan {
  changes: RecordChange[];
  /** The toast that confirms the save. */
  message: string;
  /** Where to go afterwards. The default is back. */
  navigate?: () => void;
}

interface RecordFormOptions<Values, Output> {
  schema: GenericSchema<Values, Output>;
  initialValues: Values;
  /** An existing record that nothing was changed in closes without a save. */
  isExisting: boolean;
  planSave: (output: Output) => SavePlan;
}

export interface FormSubmission {
  submit: () => void;
  isSaving: boolean;
  errorMessage: string | null;
}

interface RecordForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  submission: FormSubmission;
  /** Saves something other than the form's values, such as a delete, and closes the form. */
  saveAndClose: (plan: SavePlan) => void;
  /** Closes the form, and deletes the record once the toast's Undo has expired. */
  deleteWithUndo: (type: RecordType, id: string, message: string) => void;
}

/** Validation, saving once, the discard question, and leaving the screen: what every record form shares. */
export function useRecordForm<Values extends FieldValues, Output>(
  options: RecordFormOptions<Values, Output>,
): RecordForm<Values, Output> {
  const dispatch = useAppDispatch();
  const [initialValues] = useState(options.initialValues);
  const form = useForm<Values, unknown, Output>({
    resolver: createResolver(options.schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const action = useAction();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  useDiscardGuard(form.formState.isDirty && !exit);
  // Leaving waits for the render in which the discard guard is off.
  useEffect(() => exit?.navigate(), [exit]);

  async function save({ changes, message, navigate = goBack }: SavePlan): Promise<void> {
    await dispatch(saveRecords(changes));
    void notificationAsync(NotificationFeedbackType.Success);
    dispatch(toastShown({ message }));
    setExit({ navigate });
  }

  function submit(): void {
    if (exit) return;
    if (options.isExisting && isEqual(form.getValues(), initialValues)) return setExit({ navigate: goBack });
    action.run(form.handleSubmit((output) => save(options.planSave(output))));
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return {
    form,
    submission: {
      submit,
      isSaving: action.isRunning,
      errorMessage: hasFieldErrors ? 'Check the fields marked in red.' : action.errorMessage,
    },
    saveAndClose(plan) {
      if (!exit) action.run(() => save(plan));
    },
    deleteWithUndo(type, id, message) {
      if (exit) return;
      dispatch(toastShown({ message, pendingDelete: { type, id } }));
      setExit({ navigate: goBack });
    },
  };
}
