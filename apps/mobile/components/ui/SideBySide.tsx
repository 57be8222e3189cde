import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsCramped } from '@/hooks/useIsCramped';

import { Column, Row } from './Stack';

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  if (useIsCramped()) return <Column gap="md">{children}</Column>;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
    </Row>
  );
}
