import type { Horse } from '@hoofnote/domain/records';
import { formatCount } from '@hoofnote/domain/text';
import { VACCINES } from '@hoofnote/guides/vaccines';
import type { ReactElement } from 'react';

import { PlanRemainder } from '@/components/plan/PlanRemainder';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/fields/SelectField';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SPACING } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { useCareDatesForm } from '@/hooks/useCareDatesForm';

import { CareDateField } from './CareDateField';

function EventCountNotice({
  eventCount,
  excessCount,
}: {
  eventCount: number;
  excessCount: number;
}): ReactElement {
  const summary = `Saves ${formatCount(eventCount, 'health event')}`;
  if (excessCount === 0) return <Notice text={`${summary}.`} />;
  const instruction = `Clear ${formatCount(excessCount, 'date')}, or save to see Pro.`;
  return (
    <Notice
      tone="warning"
      text={`${summary}, ${excessCount} more than the free plan allows. ${instruction}`}
    />
  );
}

/** The optional step after adding a horse. */
export function CareDatesForm({ horse }: { horse: Horse }): ReactElement {
  const { control, submission, entries, eventCount, excessCount, addVaccine } = useCareDatesForm(horse.id);
  const otherVaccines = VACCINES.filter(({ name }) => entries.every((entry) => entry.vaccineName !== name));

  return (
    <ScrollScreen
      header={<ScreenHeader title="Last care dates" isClosable />}
      footer={
        <>
          {submission.errorMessage && <Notice tone="error" text={submission.errorMessage} />}
          {eventCount > 0 && <EventCountNotice eventCount={eventCount} excessCount={excessCount} />}
          <ButtonRow
            buttons={[
              { variant: 'tonal', label: 'Skip', onPress: goBack },
              { label: 'Save dates', isBusy: submission.isSaving, onPress: submission.submit },
            ]}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant" style={{ marginHorizontal: SPACING.xs }}>
        {`Enter the dates you know for ${horse.name}, and Hoofnote works out what’s due next.`}
      </AppText>
      <Card>
        {entries.map((entry, index) => (
          <CareDateField
            key={entry.vaccineName ?? entry.type}
            control={control}
            entry={entry}
            index={index}
          />
        ))}
        <SelectField
          label="Another vaccine or a combination"
          placeholder="Add a vaccine"
          options={otherVaccines.map(({ name }) => ({ value: name, label: name }))}
          value=""
          onChange={addVaccine}
        />
      </Card>
      <PlanRemainder type="healthEvent" />
    </ScrollScreen>
  );
}
