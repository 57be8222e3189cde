import { Children, type ReactElement, type ReactNode } from 'react';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Column } from './Stack';

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  // Both layouts have the same elements, so that a field keeps its focus and state when the window is resized.
  return (
    <Column gap={isNarrowLayout ? 'md' : 'sm'} style={!isNarrowLayout && { flexDirection: 'row' }}>
      {Children.map(children, (child) => child && <Column fill={!isNarrowLayout}>{child}</Column>)}
    </Column>
  );
}
