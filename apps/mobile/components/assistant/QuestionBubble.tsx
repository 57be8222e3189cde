import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

export function QuestionBubble({ text, caption }: { text: string; caption?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.question}>
      {caption && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {caption}
        </AppText>
      )}
      <View style={styles.bubble}>
        <AppText color="onPrimary" selectable>
          {text}
        </AppText>
      </View>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: { alignItems: 'flex-end', paddingLeft: 40 },
  caption: { textAlign: 'right', paddingHorizontal: SPACING.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
}));
