import type { GuideSection } from '@hoofnote/guides/types';
import type { Vaccine } from '@hoofnote/guides/vaccines';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ROUTES } from '@/constants/routes';
import { usePlan } from '@/hooks/usePlan';

import { GuideSectionCard } from './GuideSectionCard';

const FREQUENCY_LABELS: Record<Vaccine['frequency'], string> = {
  annual: 'Every year',
  biannual: 'Every 6 months',
};

export function VaccineCard({ section, vaccine }: { section: GuideSection; vaccine: Vaccine }): ReactElement {
  const { openNewRecord } = usePlan();
  const formRoute = ROUTES.healthEventForm({ type: 'vaccination', vaccineName: vaccine.name });
  return (
    <GuideSectionCard
      section={section}
      badge={<Badge tone="violet" icon="repeat" label={FREQUENCY_LABELS[vaccine.frequency]} />}
    >
      <Button
        variant="tonal"
        shape="pill"
        icon="plus"
        label={`Log ${vaccine.name}`}
        onPress={() => openNewRecord('healthEvent', formRoute)}
        style={{ alignSelf: 'flex-start' }}
      />
    </GuideSectionCard>
  );
}
