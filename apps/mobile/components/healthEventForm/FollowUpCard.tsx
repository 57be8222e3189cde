import { formatDate } from '@hoofnote/domain/formatDates';
import { getDueTitle } from '@hoofnote/domain/labels';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Field } from '@/components/ui/fields/Field';
import { SwitchField } from '@/components/ui/fields/SwitchField';
import { Column } from '@/components/ui/Stack';
import { useField } from '@/hooks/useField';
import type { VisitCardProps } from '@/hooks/useHealthEventForm';
import { useToday } from '@/hooks/useToday';
import type { VisitHistory } from '@/hooks/useVisitHistory';
import type { HealthEventItem } from '@/lib/database/healthEvents';
import { listCare } from '@/lib/forms/visit/visitPlan';

import { NextDueRow } from './NextDueRow';

const MAX_NAMED_ITEMS = 3;

function describeItems(items: HealthEventItem[], today: string): string {
  const descriptions = items
    .slice(0, MAX_NAMED_ITEMS)
    .map(
      (item) =>
        `${item.horseName}: ${getDueTitle(item)}, due ${formatDate(item.nextDueDate ?? item.date, today)}`,
    );
  if (items.length > MAX_NAMED_ITEMS) descriptions.push(`and ${items.length - MAX_NAMED_ITEMS} more`);
  return descriptions.join('\n');
}

/** When the care is due again, and which due items this visit completes. */
export function FollowUpCard({
  control,
  values,
  event,
  history,
}: VisitCardProps & { history: VisitHistory }): ReactElement | null {
  const today = useToday();
  const dueDates = useField(control, 'dueDates');
  const completion = useField(control, 'completesFollowUp');
  const followUpDone = useField(control, 'followUpDone');
  const care = listCare(values);
  const completedItems = [...history.completed.byRule, ...history.completed.byChoice];
  if (care.length === 0) return null;

  return (
    <Card>
      <Field label="Next due" isLabelHidden error={dueDates.error}>
        <Column gap="md">
          {care.map((item) => (
            <NextDueRow
              key={item.key}
              care={item}
              values={values}
              isNamed={care.length > 1}
              lastIntervalDays={history.getLastInterval(item.vaccineName)}
              onChange={(date) => dueDates.onChange({ ...dueDates.value, [item.key]: date })}
            />
          ))}
        </Column>
      </Field>
      {event?.followUpDone && (
        <SwitchField
          {...followUpDone}
          label="Marked as done"
          hint="Turn off to put it back in the due list."
        />
      )}
      {completedItems.length > 0 && (
        <>
          <Divider />
          <SwitchField
            {...completion}
            label={
              completedItems.length === 1
                ? 'Marks this as done'
                : `Marks these ${completedItems.length} as done`
            }
            hint={describeItems(completedItems, today)}
          />
        </>
      )}
    </Card>
  );
}
