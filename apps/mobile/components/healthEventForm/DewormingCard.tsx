import { getSheddingClass } from '@hoofnote/domain/eggCounts';
import { parseDecimal } from '@hoofnote/domain/numbers';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SuggestionField } from '@/components/ui/fields/SuggestionField';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useLocale } from '@/hooks/useLocale';

import { MeasurementFields } from './MeasurementFields';

const PRODUCTS = [
  'Ivermectin',
  'Moxidectin',
  'Ivermectin + praziquantel',
  'Moxidectin + praziquantel',
  'Pyrantel',
  'Fenbendazole',
  'Oxibendazole',
];
const KINDS = [
  { value: false, label: 'Dewormer' },
  { value: true, label: 'Egg count' },
];

export function DewormingCard(props: VisitCardProps): ReactElement {
  const { decimalSeparator } = useLocale();
  const { value: isEggCount, onChange } = useField(props.control, 'isEggCount');
  const product = useField(props.control, 'product');

  function describeShedding(text: string): string | undefined {
    const eggsPerGram = parseDecimal(text, decimalSeparator);
    return eggsPerGram === null ? undefined : `${getSheddingClass(eggsPerGram)} shedder`;
  }

  return (
    <Card>
      <ChipGroup options={KINDS} selection={isEggCount} onPress={onChange} />
      {isEggCount ? (
        <MeasurementFields {...props} label="Eggs per gram" unit="eggs/g" getHint={describeShedding} />
      ) : (
        <SuggestionField {...product} label="Product" suggestions={PRODUCTS} isOptional />
      )}
    </Card>
  );
}
