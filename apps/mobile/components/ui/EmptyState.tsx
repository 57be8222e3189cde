import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An empty, filtered-out, failed or missing state, with what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={104} isRound />
      <AppText variant="compactTitle" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl, paddingTop: 32 },
  title: { marginTop: SPACING.md },
  action: { alignSelf: 'stretch', marginTop: SPACING.md },
});
