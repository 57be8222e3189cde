import { describeNextCare } from '@hoofnote/domain/careSummary';
import { suggestNextDueDate } from '@hoofnote/domain/followUps';
import { getEventTitle } from '@hoofnote/domain/labels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/fields/DateField';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { EVENT_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import type { CareDatesControl } from '@/hooks/useCareDatesForm';
import { useField } from '@/hooks/useField';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useToday } from '@/hooks/useToday';
import type { CareDate } from '@/lib/forms/careDatesForm';

interface CareDateFieldProps {
  control: CareDatesControl;
  entry: CareDate;
  index: number;
}

export function CareDateField({ control, entry, index }: CareDateFieldProps): ReactElement {
  const today = useToday();
  const { value, onChange, error } = useField(control, `entries.${index}.date`);
  const isNarrowLayout = useIsNarrowLayout();
  const { icon, tone } = EVENT_ICONS[entry.type];
  const title = getEventTitle({ ...entry, eggsPerGram: null });
  const nextDueDate = value && suggestNextDueDate({ ...entry, date: value });
  return (
    <Column gap="sm" style={!isNarrowLayout && styles.columns}>
      <Row fill={!isNarrowLayout}>
        <Icon name={icon} color={tone} />
        <Column fill>
          <AppText variant="row">{title}</AppText>
          {nextDueDate && (
            <AppText variant="caption" color={nextDueDate < today ? 'error' : 'onSurfaceMuted'}>
              {describeNextCare(nextDueDate, today)}
            </AppText>
          )}
        </Column>
      </Row>
      <Row style={[styles.date, !isNarrowLayout && styles.dateColumn]}>
        <Column fill>
          <DateField
            label={title}
            isLabelHidden
            placeholder="Last date"
            value={value}
            maxDate={today}
            error={error}
            onChange={onChange}
          />
        </Column>
        {value && (
          <Button
            variant="text"
            shape="circle"
            icon="close"
            label={`Clear ${title}`}
            onPress={() => onChange(null)}
            style={styles.clear}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  date: { gap: 0 },
  dateColumn: { width: 184 },
  clear: { marginRight: -SPACING.md },
});
