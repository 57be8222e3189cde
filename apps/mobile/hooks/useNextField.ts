import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import type { FieldBinding } from './useField';

/** Makes the keyboard's Next key move from one text field to `nextField`. Returns the props of both. */
export function useNextField(nextField: FieldBinding<string>): {
  previousProps: Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;
  nextProps: FieldBinding<string>;
} {
  const nextInputRef = useRef<{ focus: () => void } | null>(null);
  return {
    previousProps: {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => nextInputRef.current?.focus(),
    },
    nextProps: {
      ...nextField,
      inputRef(input) {
        nextInputRef.current = input;
        nextField.inputRef?.(input);
      },
    },
  };
}
