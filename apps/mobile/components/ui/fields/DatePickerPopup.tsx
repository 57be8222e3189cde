import { type ReactElement, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { DatePickerProps } from '@/lib/services/datePicker';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';

/** The native picker, open for as long as it is rendered. `onDismiss` is also called after a choice. */
export function DatePickerPopup({ title, ...props }: DatePickerProps & { title: string }): ReactElement {
  const { Picker, isDialog } = useServices().datePicker;
  const [draft, setDraft] = useState(props.value);

  function confirmValue(value: Date): void {
    props.onDismiss();
    props.onChange(value);
  }

  if (isDialog) return <Picker {...props} value={draft} onChange={confirmValue} />;
  return (
    <Sheet title={title} onClose={props.onDismiss}>
      <Column style={{ alignItems: 'center' }}>
        <Picker {...props} value={draft} onChange={setDraft} />
      </Column>
      <Button label="Done" onPress={() => confirmValue(draft)} />
    </Sheet>
  );
}
