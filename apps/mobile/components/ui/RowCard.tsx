import { Children, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers. A list that grows with history belongs in a `ListScreen`. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {child}
        </>
      ))}
    </Card>
  );
}
