import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            accessibilityLabel={option.label}
            onPress={() => selectOption(option)}
          >
            <OptionRow option={option} isSelected={option.value === value} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
