import type { ReactElement } from 'react';

import { useIsCramped } from '@/hooks/useIsCramped';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

/** Buttons that share a line by the length of their labels. When space is short they drop their icons, then wrap. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          icon={isCramped ? undefined : button.icon}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
