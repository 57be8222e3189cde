import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

/** Buttons that share a line by the length of their labels, and wrap when they do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={{ flexGrow: 1 }} />
      ))}
    </Row>
  );
}
