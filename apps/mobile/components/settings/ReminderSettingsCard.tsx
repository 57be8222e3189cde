import type { User } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/fields/Field';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import type { Option } from '@/components/ui/option';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useUser } from '@/hooks/useUser';

import { HourField } from './HourField';

const LEAD_TIME_OPTIONS: Option<User['reminderLeadDays']>[] = [
  { value: 0, label: 'On the day' },
  { value: 1, label: '1 day before' },
  { value: 3, label: '3 days before' },
  { value: 7, label: '7 days before' },
];

export function ReminderSettingsCard(): ReactElement {
  const user = useUser();
  const changeSettings = useChangeSettings();
  return (
    <Card>
      <SwitchField
        label="Remind me"
        hint="For every next due date you set"
        value={user.reminderEnabled}
        onChange={(reminderEnabled) => changeSettings({ reminderEnabled })}
      />
      {user.reminderEnabled && (
        <>
          <Divider />
          <Field label="When">
            <ChipGroup
              options={LEAD_TIME_OPTIONS}
              selection={user.reminderLeadDays}
              onPress={(reminderLeadDays) => changeSettings({ reminderLeadDays })}
              columnCount={2}
            />
          </Field>
          <HourField
            label="Time of day"
            value={user.reminderHour}
            onChange={(reminderHour) => changeSettings({ reminderHour })}
          />
          <Divider />
          <SwitchField
            label="Remind me if overdue"
            hint="After 1, 8 and 15 days"
            value={user.overdueReminderEnabled}
            onChange={(overdueReminderEnabled) => changeSettings({ overdueReminderEnabled })}
          />
        </>
      )}
    </Card>
  );
}
