import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: gap && SPACING[gap] }, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <Column gap={gap} style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]} {...props} />
  );
}
