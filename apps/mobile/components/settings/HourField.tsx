import { formatTime } from '@hoofnote/domain/formatDates';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { PickerField } from '@/components/ui/fields/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useLocale } from '@/hooks/useLocale';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface HourFieldProps {
  label: string;
  value: number;
  onChange: (hour: number) => void;
}

/** A whole hour. The system's time picker would also offer minutes. */
export function HourField({ label, value, onChange }: HourFieldProps): ReactElement {
  const { uses24HourClock } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const cellStyle = { flexGrow: 1, flexBasis: useIsCramped() ? '40%' : '30%' } as const;
  const formatHour = (hour: number): string => formatTime(new Date(2000, 0, 1, hour), uses24HourClock);

  function selectHour(hour: number): void {
    setIsOpen(false);
    onChange(hour);
  }

  return (
    <>
      <PickerField label={label} text={formatHour(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Row wrap role="radiogroup" aria-label={label}>
            {HOURS.map((hour) => (
              <Column key={hour} style={cellStyle}>
                <Chip label={formatHour(hour)} isSelected={hour === value} onPress={() => selectHour(hour)} />
              </Column>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
