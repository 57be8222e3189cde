import { CARE_TYPES, type CareStatus } from '@hoofnote/domain/careStatus';
import { summarizeCareStates } from '@hoofnote/domain/careSummary';
import { EVENT_TYPE_LABELS } from '@hoofnote/domain/labels';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useToday } from '@/hooks/useToday';

import { CareIcon } from './CareIcon';
import { CARE_STYLES } from './careStyles';

/** One state for each type of routine care. */
export function CareSummary({ statuses }: { statuses: CareStatus[] }): ReactElement {
  const today = useToday();
  const isCramped = useIsCramped();
  return (
    <Row
      wrap
      style={{ alignItems: 'flex-start', columnGap: 0, rowGap: SPACING.md, marginHorizontal: -SPACING.md }}
    >
      {CARE_TYPES.map((type) => {
        const typeStatuses = statuses.filter((status) => status.type === type);
        const { label, tone } = CARE_STYLES[summarizeCareStates(typeStatuses, today)];
        return (
          <Column key={type} accessible style={{ width: isCramped ? '50%' : '25%', alignItems: 'center' }}>
            <CareIcon type={type} tone={tone} />
            <AppText variant="label" maxFontSizeMultiplier={1.6} style={{ marginTop: SPACING.xs }}>
              {EVENT_TYPE_LABELS[type]}
            </AppText>
            <AppText variant="caption" color={tone ?? 'onSurfaceMuted'} isCentered>
              {label}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}
