import { listCurrencies } from '@hoofnote/domain/currencies';
import type { Units } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/fields/SelectField';
import type { Option } from '@/components/ui/option';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useLocale } from '@/hooks/useLocale';
import { useUser } from '@/hooks/useUser';

import { ChoiceField } from './ChoiceField';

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
      <ChoiceField
        label="Units"
        options={UNITS_OPTIONS}
        value={user.units}
        onChange={(units) => changeSettings({ units })}
      />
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
