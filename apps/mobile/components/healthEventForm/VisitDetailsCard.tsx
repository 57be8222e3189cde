import { getLatestRecordDate } from '@hoofnote/domain/calendar';
import type { ReactElement } from 'react';

import { ProviderSelectField } from '@/components/providers/ProviderSelectField';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/fields/DateField';
import { SuggestionField } from '@/components/ui/fields/SuggestionField';
import { TextField } from '@/components/ui/fields/TextField';
import { SideBySide } from '@/components/ui/SideBySide';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useMoney } from '@/hooks/useMoney';
import { useToday } from '@/hooks/useToday';

const SHOE_TYPES = [
  'Barefoot trim',
  'Fronts only',
  'Full set',
  'Full set, steel',
  'Full set, aluminum',
  'Bar shoes',
  'Glue-on',
  'Lost shoe refitted',
];

export function VisitDetailsCard({ control, values }: VisitCardProps): ReactElement {
  const { symbol } = useMoney();
  const date = useField(control, 'date');
  const cost = useField(control, 'cost');
  const shoeType = useField(control, 'shoeType');
  const provider = useField(control, 'providerId');
  return (
    <Card>
      <SideBySide>
        <DateField {...date} label="Date" maxDate={getLatestRecordDate(useToday())} />
        <TextField
          {...cost}
          label={values.horseIds.length > 1 ? 'Cost per horse' : 'Cost'}
          unit={symbol}
          inputMode="decimal"
        />
      </SideBySide>
      {values.type === 'farrier' && (
        <SuggestionField {...shoeType} label="Shoe type" suggestions={SHOE_TYPES} isOptional />
      )}
      <ProviderSelectField {...provider} eventType={values.type} />
    </Card>
  );
}
