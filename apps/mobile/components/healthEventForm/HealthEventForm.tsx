import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { useHealthEventForm } from '@/hooks/useHealthEventForm';
import type { VisitDraft } from '@/hooks/useHealthEventFormScreen';
import { listPlannedEvents } from '@/lib/forms/visit/visitPlan';

import { DewormingCard } from './DewormingCard';
import { EventTypeGrid } from './EventTypeGrid';
import { FollowUpCard } from './FollowUpCard';
import { VaccinesCard } from './VaccinesCard';
import { VisitDetailsCard } from './VisitDetailsCard';
import { VisitHorsesField } from './VisitHorsesField';
import { VisitNotesCard } from './VisitNotesCard';
import { VisitQuota } from './VisitQuota';
import { WeightCard } from './WeightCard';

function getSubmitLabel(eventCount: number, horseCount: number): string {
  if (eventCount <= 1) return 'Save event';
  return eventCount === horseCount ? `Save for ${horseCount} horses` : `Save ${eventCount} events`;
}

export function HealthEventForm(draft: VisitDraft): ReactElement {
  const { card, history, submission, changeType, deleteEvent } = useHealthEventForm(draft);
  const { event, values } = card;
  const plannedEvents = listPlannedEvents(values);
  const horseCount = new Set(plannedEvents.map(({ horseId }) => horseId)).size;

  return (
    <FormScreen
      title={event ? 'Edit health event' : 'Log health event'}
      submitLabel={getSubmitLabel(plannedEvents.length, horseCount)}
      submission={submission}
    >
      <Card>
        <EventTypeGrid value={values.type} onChange={changeType} />
        <VisitHorsesField {...card} />
      </Card>
      {values.type === 'vaccination' && <VaccinesCard {...card} />}
      {values.type === 'deworming' && <DewormingCard {...card} />}
      {values.type === 'weight' && <WeightCard {...card} />}
      <VisitDetailsCard {...card} />
      <FollowUpCard {...card} history={history} />
      <VisitNotesCard {...card} />
      {event ? (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label="Delete event"
          onPress={() => deleteEvent(event.id)}
        />
      ) : (
        <VisitQuota eventCount={plannedEvents.length} />
      )}
    </FormScreen>
  );
}
