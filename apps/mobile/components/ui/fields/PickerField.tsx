import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface PickerFieldProps extends FieldProps {
  text: string;
  isPlaceholder?: boolean;
  /** Without one, a chevron ends the box. */
  icon?: IconName;
  /** Left out when space is short. */
  leading?: ReactNode;
  onPress: () => void;
}

/** Looks like an input, and opens a picker or another screen. */
export function PickerField({
  text,
  isPlaceholder,
  icon,
  leading,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const styles = useInputStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Field {...field}>
      <Touchable
        accessibilityLabel={`${field.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, styles.row, !!field.error && styles.invalid]}
      >
        {icon ? <Icon name={icon} size={18} /> : !isNarrowLayout && leading}
        <AppText variant="input" style={[styles.text, isPlaceholder && styles.placeholder]}>
          {text}
        </AppText>
        {!icon && <Icon name="chevron-down" />}
      </Touchable>
    </Field>
  );
}
