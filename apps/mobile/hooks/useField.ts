import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Lets the form focus the first invalid input. */
  inputRef?: (input: { focus: () => void } | null) => void;
}

/** The props that connect a field component to the form value `name`. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FieldBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    inputRef: field.ref,
  };
}
