import type { ErrorCode } from '@hoofnote/api-client';
import { type Control, type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { getErrorCode } from '@/lib/forms/failureMessages';
import { createResolver } from '@/lib/forms/resolver';

import { useAction } from './useAction';
import type { FormSubmission } from './useRecordForm';

export type FieldRefusals<Values extends FieldValues> = Partial<
  Record<ErrorCode, { field: FieldPath<Values>; message: string }>
>;

interface RequestFormOptions<Values extends FieldValues> {
  schema: GenericSchema<Values>;
  initialValues: Values;
  send: (values: Values) => Promise<void>;
  /** The server's refusals that are shown at a field. Any other failure becomes `submission.errorMessage`. */
  refusals: FieldRefusals<Values>;
}

export interface RequestForm<Values extends FieldValues> {
  control: Control<Values>;
  submission: FormSubmission;
}

/** A form that is sent to the server instead of being saved on the phone. */
export function useRequestForm<Values extends FieldValues>(
  options: RequestFormOptions<Values>,
): RequestForm<Values> {
  const action = useAction();
  const { control, handleSubmit, setError } = useForm<Values, unknown, Values>({
    resolver: createResolver(options.schema),
    defaultValues: options.initialValues as DefaultValues<Values>,
  });

  async function sendValues(values: Values): Promise<void> {
    try {
      await options.send(values);
    } catch (error) {
      const code = getErrorCode(error);
      const refusal = code && options.refusals[code];
      if (!refusal) throw error;
      setError(refusal.field, { message: refusal.message });
    }
  }

  const submit = (): void => action.run(handleSubmit(sendValues));
  return { control, submission: { submit, isSaving: action.isRunning, errorMessage: action.errorMessage } };
}
