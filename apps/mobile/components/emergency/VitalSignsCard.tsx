import type { VitalSign } from '@hoofnote/guides/types';
import type { ReactElement } from 'react';

import { PointList } from '@/components/guides/PointList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Stack';

export function VitalSignsCard({ vitalSigns }: { vitalSigns: VitalSign[] }): ReactElement {
  return (
    <Card>
      <AppText variant="section" role="heading">
        Normal for an adult at rest
      </AppText>
      {vitalSigns.map(({ id, label, normal, unit }) => (
        <Row key={id} accessible wrap gap="xs" style={{ justifyContent: 'space-between' }}>
          <AppText color="onSurfaceVariant">{label}</AppText>
          <AppText variant="row">
            {normal}
            {unit && <AppText variant="caption" color="onSurfaceMuted">{` ${unit}`}</AppText>}
          </AppText>
        </Row>
      ))}
      <Divider />
      <PointList
        title="Call your vet"
        icon="phone"
        tone="error"
        points={vitalSigns.map(({ label, callVet }) => `${label}: ${callVet}`)}
      />
    </Card>
  );
}
