import type { Horse } from '@hoofnote/domain/records';
import { type ReactElement, useState } from 'react';

import { CareCard } from '@/components/horses/care/CareCard';
import { HealthSummaryButton } from '@/components/summary/HealthSummaryButton';
import { ListScreen } from '@/components/ui/ListScreen';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Stack';
import { useHorseDetail } from '@/hooks/useHorseDetail';
import { useToday } from '@/hooks/useToday';

import { HorseFooter } from './HorseFooter';
import { HorseHero, HorseToolbar } from './HorseHero';
import { HorseProfileCard } from './HorseProfileCard';
import { MedicalAlertsBanner } from './MedicalAlertsBanner';
import { buildSegmentItems, EmptySegment, SEGMENT_OPTIONS } from './segments';

export function HorseDetail({ horse }: { horse: Horse }): ReactElement {
  const today = useToday();
  const detail = useHorseDetail(horse.id);
  const [pictureHeight, setPictureHeight] = useState(0);
  return (
    <Column fill>
      <HorseToolbar horse={horse} pictureHeight={pictureHeight} />
      <ListScreen
        isEdgeToEdge
        query={detail.query}
        items={buildSegmentItems(detail, today)}
        onEndReached={detail.loadMore}
        empty={<EmptySegment horse={horse} segment={detail.segment} />}
        footer={<HorseFooter horse={horse} />}
      >
        <HorseHero horse={horse} onChangeHeight={setPictureHeight} />
        <HorseProfileCard horse={horse} />
        {horse.medicalAlerts && <MedicalAlertsBanner text={horse.medicalAlerts} />}
        <CareCard horse={horse} />
        <Segmented options={SEGMENT_OPTIONS} value={detail.segment} onChange={detail.setSegment} />
        {detail.segment === 'timeline' && <HealthSummaryButton horse={horse} />}
      </ListScreen>
    </Column>
  );
}
