import { CARE_TYPES, type CareStatus } from '@hoofnote/domain/careStatus';
import { summarizeCareStates } from '@hoofnote/domain/careSummary';
import { EVENT_TYPE_LABELS } from '@hoofnote/domain/labels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useToday } from '@/hooks/useToday';

import { CareIcon } from './CareIcon';
import { CARE_STYLES } from './careStyles';

/** One state for each type of routine care. */
export function CareSummary({ statuses }: { statuses: CareStatus[] }): ReactElement {
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row gap={isNarrowLayout ? 'md' : 'xs'} wrap={isNarrowLayout} style={styles.summary}>
      {CARE_TYPES.map((type) => {
        const typeStatuses = statuses.filter((status) => status.type === type);
        const { label, tone } = CARE_STYLES[summarizeCareStates(typeStatuses, today)];
        return (
          <Column key={type} accessible style={[styles.cell, { minWidth: isNarrowLayout ? '45%' : '22%' }]}>
            <CareIcon type={type} tone={tone} />
            <AppText variant="label" style={styles.label}>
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

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', marginHorizontal: -SPACING.sm },
  cell: { flexGrow: 1, alignItems: 'center' },
  label: { marginTop: SPACING.xs },
});
