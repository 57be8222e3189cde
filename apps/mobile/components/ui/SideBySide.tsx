import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsCramped } from '@/hooks/useIsCramped';

import { Column } from './Stack';

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const isCramped = useIsCramped();
  // Both layouts have the same elements, so that a field keeps its focus and state when the window is resized.
  return (
    <Column gap={isCramped ? 'md' : 'sm'} style={!isCramped && { flexDirection: 'row' }}>
      {Children.map(children, (child) => child && <Column fill={!isCramped}>{child}</Column>)}
    </Column>
  );
}
