import { toggleValue } from '@hoofnote/domain/collections';
import { formatCount, joinNames } from '@hoofnote/domain/text';
import { type ReactElement, useState } from 'react';

import { HorseSelectField } from '@/components/horses/HorseSelectField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/fields/Field';
import { PickerField } from '@/components/ui/fields/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useHorses } from '@/hooks/useHorses';

const MAX_INLINE_HORSES = 6;

export function VisitHorsesField({ control, event }: VisitCardProps): ReactElement {
  const { value: horseIds, onChange, error } = useField(control, 'horseIds');
  const measurements = useField(control, 'measurements');
  const { activeHorses } = useHorses();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function moveEvent(horseId: string): void {
    measurements.onChange({ [horseId]: measurements.value[horseIds[0] ?? ''] ?? '' });
    onChange([horseId]);
  }
  if (event) return <HorseSelectField value={horseIds[0] ?? ''} onChange={moveEvent} error={error} />;

  const selectedNames = activeHorses.filter(({ id }) => horseIds.includes(id)).map(({ name }) => name);
  const isEveryHorse = selectedNames.length === activeHorses.length;
  const allChip = activeHorses.length > 1 && (
    <Chip
      role="checkbox"
      label={activeHorses.length <= MAX_INLINE_HORSES ? 'All' : 'All horses'}
      accessibilityLabel="All horses"
      isSelected={isEveryHorse}
      onPress={() => onChange(isEveryHorse ? [] : activeHorses.map(({ id }) => id))}
    />
  );
  const horseChips = (
    <ChipGroup
      options={activeHorses.map(({ id, name }) => ({ value: id, label: name }))}
      selection={horseIds}
      onPress={(id) => onChange(toggleValue(horseIds, id))}
    >
      {activeHorses.length <= MAX_INLINE_HORSES && allChip}
    </ChipGroup>
  );

  if (activeHorses.length <= MAX_INLINE_HORSES) {
    return (
      <Field label={activeHorses.length === 1 ? 'Horse' : 'Horses'} error={error}>
        {horseChips}
      </Field>
    );
  }
  const summary =
    selectedNames.length > 3 ? formatCount(selectedNames.length, 'horse') : joinNames(selectedNames);
  return (
    <>
      <PickerField
        label="Horses"
        text={summary || 'Choose'}
        isPlaceholder={!summary}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Row>{allChip}</Row>
      {isSheetOpen && (
        <Sheet
          title="Horses"
          subtitle={`${selectedNames.length} of ${activeHorses.length} chosen`}
          onClose={() => setIsSheetOpen(false)}
        >
          {horseChips}
          <Button label="Done" onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
