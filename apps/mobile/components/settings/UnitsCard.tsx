import { listCurrencies } from '@hoofnote/domain/currencies';
import type { Units } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/fields/Field';
import { SelectField } from '@/components/ui/fields/SelectField';
import type { Option } from '@/components/ui/option';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';

const UNITS_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: 'Metric (kg)' },
  { value: 'imperial', label: 'Imperial (lb)' },
];

export function UnitsCard(): ReactElement {
  const user = useUser();
  const locale = useLocale();
  const changeSettings = useChangeSettings();
  const currencies = listCurrencies([user.currency, locale.currency]);
  return (
    <Card>
      <Field label="Units">
        <ChipGroup
          options={UNITS_OPTIONS}
          selection={user.units}
          onPress={(units) => changeSettings({ units })}
          columnCount={2}
        />
      </Field>
      <SelectField
        label="Currency"
        hint="Costs you’ve logged keep their amounts."
        options={currencies.map(({ code, label }) => ({ value: code, label }))}
        value={user.currency}
        onChange={(currency) => changeSettings({ currency })}
      />
    </Card>
  );
}
