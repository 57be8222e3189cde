import { normalizeText } from '@hoofnote/domain/text';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createStyles, useTheme } from '@/hooks/useTheme';

import type { Option } from '../option';
import { OptionRow } from '../OptionRow';
import { OptionSheet } from '../OptionSheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const MIN_SEARCHABLE_COUNT = 20;

export interface SelectFieldProps extends FieldProps {
  options: Option<string>[];
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

/** A dropdown list, with a search field when it is long. */
export function SelectField({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dropdownRef = useRef<IDropdownRef>(null!);
  const selected = options.find((option) => option.value === value);

  const { isScreenReaderEnabled } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The dropdown wraps its list in one accessibility element, so a screen reader could not reach the choices.
  async function openList(): Promise<void> {
    if (await isScreenReaderEnabled()) setIsSheetOpen(true);
    else dropdownRef.current.open();
  }

  return (
    <View>
      <PickerField
        {...field}
        text={selected?.label ?? placeholder}
        isPlaceholder={!selected}
        leading={selected?.leading}
        onPress={() => void openList()}
      />
      {isSheetOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {/* The library's own trigger has no role and does not speak its value, so it only anchors the list. */}
      <View aria-hidden style={styles.anchor}>
        <Dropdown
          ref={dropdownRef}
          data={options}
          value={value}
          labelField="label"
          valueField="value"
          accessibilityLabel={`${field.label} choices`}
          onChange={(option: Option<string>) => onChange(option.value)}
          renderItem={(option: Option<string>) => (
            <OptionRow option={option} isSelected={option.value === value} />
          )}
          renderRightIcon={() => null}
          selectedTextStyle={styles.hidden}
          placeholderStyle={styles.hidden}
          mode="modal"
          autoScroll={false}
          search={options.length >= MIN_SEARCHABLE_COUNT}
          searchPlaceholder="Search"
          searchPlaceholderTextColor={colors.onSurfaceMuted}
          searchQuery={(search, label) => normalizeText(label).includes(normalizeText(search))}
          backgroundColor={colors.scrim}
          activeColor={colors.surfaceOpaque}
          containerStyle={styles.list}
          inputSearchStyle={styles.search}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  anchor: { height: 0, overflow: 'hidden' },
  hidden: { display: 'none' },
  list: {
    // Keeps a long list clear of the status bar and the home bar.
    maxHeight: '75%',
    padding: SPACING.sm,
    borderRadius: RADII.card,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceOpaque,
  },
  search: {
    ...TYPOGRAPHY.input,
    borderRadius: RADII.input,
    borderColor: colors.outline,
    color: colors.onSurface,
  },
}));
