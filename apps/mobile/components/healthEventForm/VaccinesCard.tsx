import { toggleValue } from '@hoofnote/domain/collections';
import { removeDuplicateNames } from '@hoofnote/domain/text';
import { VACCINES } from '@hoofnote/guides/vaccines';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/fields/Field';
import { SuggestionField } from '@/components/ui/fields/SuggestionField';
import { TextField } from '@/components/ui/fields/TextField';
import { useDueItems } from '@/hooks/useDueItems';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';

import { DosesField } from './DosesField';

const LISTED_NAMES = VACCINES.map(({ name }) => name);
const COMMON_NAMES = [
  ...VACCINES.filter(({ group }) => group === 'core').map(({ name }) => name),
  'Influenza',
];

export function VaccinesCard(props: VisitCardProps): ReactElement {
  const { control, event } = props;
  const { value: chosenNames, onChange, error } = useField(control, 'vaccineNames');
  const typedVaccine = useField(control, 'typedVaccine');
  const { dueItems } = useDueItems();
  const [initialNames] = useState(chosenNames);
  const [isExpanded, setIsExpanded] = useState(typedVaccine.value !== '');

  if (event) {
    return (
      <Card>
        <SuggestionField
          {...typedVaccine}
          error={typedVaccine.error ?? error}
          label="Vaccine"
          suggestions={LISTED_NAMES}
        />
      </Card>
    );
  }
  const usedNames = dueItems.flatMap((item) => item.vaccineName ?? []);
  const names = removeDuplicateNames([
    ...initialNames,
    ...usedNames,
    ...COMMON_NAMES,
    ...(isExpanded ? LISTED_NAMES : []),
  ]);
  return (
    <Card>
      <Field label="Vaccines" error={error}>
        <ChipGroup
          options={names.map((name) => ({ value: name, label: name }))}
          selection={chosenNames}
          onPress={(name) => onChange(toggleValue(chosenNames, name))}
        >
          {!isExpanded && (
            <Chip
              role="button"
              label="More"
              accessibilityLabel="More vaccines"
              trailingIcon="chevron-down"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ChipGroup>
      </Field>
      {isExpanded && <TextField {...typedVaccine} label="Another vaccine" />}
      <DosesField {...props} />
    </Card>
  );
}
