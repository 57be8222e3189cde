import type { ReactElement } from 'react';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Button, type ButtonProps } from './Button';
import { Row } from './Stack';

/** Buttons that share a line by the length of their labels. When space is short they drop their icons, then wrap. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row wrap>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          icon={isNarrowLayout ? undefined : button.icon}
          style={{ flexGrow: 1 }}
        />
      ))}
    </Row>
  );
}
