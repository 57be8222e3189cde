import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import type { FieldBinding } from '@/hooks/useField';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps
  extends FieldProps, FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  icon?: IconName;
  /** Shown after the text, such as "kg". */
  unit?: string;
  /** A button at the end of the box. */
  trailing?: ReactNode;
  /** For a field that is not inside a card. */
  isOnBackground?: boolean;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    isLabelHidden,
    hint,
    error,
    onChange,
    inputRef,
    icon,
    unit,
    trailing,
    isOnBackground,
    ...inputProps
  } = props;
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          styles.row,
          isOnBackground && styles.onBackground,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.onSurfaceMuted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={[styles.text, inputProps.multiline && { maxHeight: 180, textAlignVertical: 'top' }]}
          {...inputProps}
        />
        {unit && <AppText color="onSurfaceMuted">{unit}</AppText>}
        {trailing && <View style={{ marginRight: -SPACING.sm }}>{trailing}</View>}
      </View>
    </Field>
  );
}
