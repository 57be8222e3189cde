import { addCalendarDays } from '@hoofnote/domain/calendar';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { CalendarDatePopup } from '@/components/ui/fields/DateField';
import { Column } from '@/components/ui/Stack';
import { useContactLinks } from '@/hooks/useContactLinks';
import { useDueActions } from '@/hooks/useDueActions';
import type { DueItem } from '@/lib/database/dueItems';

interface DueActionsProps {
  items: DueItem[];
  /** Called just before Log visit, Mark done or Reschedule takes effect. */
  onAction?: () => void;
}

export function DueActions({ items, onAction }: DueActionsProps): ReactElement {
  const { logVisit, markDone, reschedule } = useDueActions(items);
  const { callPhone } = useContactLinks();
  const [isRescheduling, setIsRescheduling] = useState(false);
  const [firstItem] = items;
  const isDisabled = firstItem === undefined;
  const providers = new Map(items.map((item) => [item.providerId, item]));
  const latestVisitDate = items
    .map((item) => item.date)
    .sort()
    .at(-1);

  function runAction(action: () => void): void {
    onAction?.();
    action();
  }

  return (
    <Column gap="sm">
      {[...providers.values()].map(
        ({ providerId, providerName, providerPhone }) =>
          providerPhone && (
            <Button
              key={providerId}
              variant="surface"
              icon="phone"
              label={`Call ${providerName}`}
              onPress={() => callPhone(providerPhone)}
            />
          ),
      )}
      <ButtonRow
        buttons={[
          {
            variant: 'tonal',
            icon: 'check',
            label: 'Mark done',
            isDisabled,
            onPress: () => runAction(markDone),
          },
          {
            variant: 'tonal',
            icon: 'calendar-edit',
            label: 'Reschedule',
            isDisabled,
            onPress: () => setIsRescheduling(true),
          },
        ]}
      />
      <Button icon="plus" label="Log visit" isDisabled={isDisabled} onPress={() => runAction(logVisit)} />
      {isRescheduling && firstItem && latestVisitDate && (
        <CalendarDatePopup
          title="Reschedule"
          value={firstItem.nextDueDate}
          minDate={addCalendarDays(latestVisitDate, 1)}
          onChange={(date) => runAction(() => reschedule(date))}
          onDismiss={() => setIsRescheduling(false)}
        />
      )}
    </Column>
  );
}
