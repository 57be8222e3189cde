import { DAILY_QUESTION_LIMIT } from '@hoofnote/domain/assistant';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import type { ToneIcon } from '@/constants/icons';

const BENEFITS: (ToneIcon & { title: string; subtitle: string })[] = [
  { icon: 'infinity', tone: 'primary', title: 'No limits', subtitle: 'Horses, rides and health events' },
  {
    icon: 'chart-line',
    tone: 'success',
    title: 'Stats and Year in the Saddle',
    subtitle: 'See how your training is going',
  },
  {
    icon: 'message-text-outline',
    tone: 'violet',
    title: 'Assistant',
    subtitle: `${DAILY_QUESTION_LIMIT} questions a day`,
  },
  {
    icon: 'export-variant',
    tone: 'warning',
    title: 'CSV export and health summary',
    subtitle: 'Records ready for your vet',
  },
];

export function ProBenefitsCard(): ReactElement {
  return (
    <RowCard>
      {BENEFITS.map(({ icon, tone, ...text }) => (
        <ListRow key={icon} {...text} leading={<IconTile icon={icon} tone={tone} />} />
      ))}
    </RowCard>
  );
}
