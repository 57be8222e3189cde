import type { Horse } from '@hoofnote/domain/records';
import { formatCount } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';

import { FactTable } from '@/components/guides/FactTable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { useHorses } from '@/hooks/useHorses';

const VISIBLE_HORSE_COUNT = 3;

function renderAlerts(horses: Horse[]): ReactElement {
  return (
    <FactTable rows={horses.map((horse) => ({ label: horse.name, value: horse.medicalAlerts ?? '' }))} />
  );
}

export function MedicalAlertsCard(): ReactElement | null {
  const horses = useHorses().activeHorses.filter((horse) => horse.medicalAlerts);
  if (horses.length === 0) return null;
  const hiddenHorses = horses.slice(VISIBLE_HORSE_COUNT);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="alert-outline" tone="warning" />
        <AppText variant="section" role="heading">
          Allergies and conditions
        </AppText>
      </Row>
      {renderAlerts(horses.slice(0, VISIBLE_HORSE_COUNT))}
      {hiddenHorses.length > 0 && (
        <Disclosure label={formatCount(hiddenHorses.length, 'more horse')}>
          {renderAlerts(hiddenHorses)}
        </Disclosure>
      )}
    </Card>
  );
}
