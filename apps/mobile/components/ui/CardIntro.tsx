import type { ReactElement } from 'react';

import type { ToneIcon } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';

/** Says what the card that it starts is for. */
export function CardIntro({
  title,
  text,
  ...icon
}: ToneIcon & { title: string; text: string }): ReactElement {
  return (
    <Column gap="sm" style={{ alignItems: 'center', paddingVertical: SPACING.xs }}>
      <IconTile {...icon} size={60} isRound />
      <AppText variant="compactTitle" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {text}
      </AppText>
    </Column>
  );
}
