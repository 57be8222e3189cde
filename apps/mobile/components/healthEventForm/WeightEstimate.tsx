import { RANGES } from '@hoofnote/domain/limits';
import { parseDecimal } from '@hoofnote/domain/numbers';
import { convertFromKg, getWeightUnit } from '@hoofnote/domain/units';
import { estimateWeightKg } from '@hoofnote/domain/weightEstimate';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { Notice } from '@/components/ui/Notice';
import { SideBySide } from '@/components/ui/SideBySide';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';

/** `onAccept` gets a whole weight in the user's units. */
export function WeightEstimate({ onAccept }: { onAccept: (weight: number) => void }): ReactElement {
  const { units } = useUser();
  const { decimalSeparator } = useLocale();
  const [girth, setGirth] = useState('');
  const [length, setLength] = useState('');
  const lengthUnit = units === 'metric' ? 'cm' : 'in';

  const weightKg = estimateWeightKg(
    parseDecimal(girth, decimalSeparator) ?? 0,
    parseDecimal(length, decimalSeparator) ?? 0,
    units,
  );
  const isPlausible = weightKg >= RANGES.weightKg.min && weightKg <= RANGES.weightKg.max;
  const weight = Math.round(convertFromKg(weightKg, units));

  return (
    <>
      <SideBySide>
        <TextField
          label="Heart girth"
          value={girth}
          onChange={setGirth}
          unit={lengthUnit}
          inputMode="decimal"
        />
        <TextField
          label="Body length"
          value={length}
          onChange={setLength}
          unit={lengthUnit}
          inputMode="decimal"
        />
      </SideBySide>
      <AppText variant="caption" color="onSurfaceMuted">
        Measure around the barrel behind the withers, and from the point of the shoulder to the point of the
        buttock. The formula is for adult horses.
      </AppText>
      {isPlausible && (
        <Button
          variant="tonal"
          label={`Use ${weight} ${getWeightUnit(units)}`}
          onPress={() => onAccept(weight)}
        />
      )}
      {!isPlausible && girth !== '' && length !== '' && (
        <Notice
          tone="warning"
          text={`That doesn’t give a horse’s weight. Enter both in ${units === 'metric' ? 'centimeters' : 'inches'}.`}
        />
      )}
    </>
  );
}
