import { normalizeText, removeDuplicateNames } from '@hoofnote/domain/text';
import { type ReactElement, useState } from 'react';

import type { FieldBinding } from '@/hooks/useField';

import { Button } from '../Button';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

/** Stored text is trimmed, so no suggestion has this value. */
const TYPE_OWN_VALUE = ' own';

interface SuggestionFieldProps extends FieldProps, FieldBinding<string> {
  suggestions: string[];
  /** Offers a way to clear the value. */
  isOptional?: boolean;
}

/** Text that is chosen from a list or typed. */
export function SuggestionField({
  suggestions,
  isOptional,
  value,
  onChange,
  inputRef,
  ...field
}: SuggestionFieldProps): ReactElement {
  const [isTyping, setIsTyping] = useState(false);

  if (isTyping) {
    const listButton = (
      <Button
        variant="text"
        shape="circle"
        icon="format-list-bulleted"
        label="Choose from the list"
        onPress={() => setIsTyping(false)}
      />
    );
    return (
      <TextField
        {...field}
        value={value}
        onChange={onChange}
        inputRef={inputRef}
        autoFocus
        trailing={listButton}
      />
    );
  }

  function selectValue(selectedValue: string): void {
    setIsTyping(selectedValue === TYPE_OWN_VALUE);
    onChange(selectedValue === TYPE_OWN_VALUE ? '' : selectedValue);
  }

  const names = removeDuplicateNames([...suggestions, value]).filter((name) => name.trim() !== '');
  const options = [
    { value: TYPE_OWN_VALUE, label: 'Type your own…' },
    ...(isOptional && value ? [{ value: '', label: 'None' }] : []),
    ...names.map((name) => ({ value: name, label: name })),
  ];
  const listedValue = names.find((name) => normalizeText(name) === normalizeText(value)) ?? '';
  return <SelectField {...field} options={options} value={listedValue} onChange={selectValue} />;
}
