import type { EventType } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/constants/colors';
import { EVENT_ICONS } from '@/constants/icons';
import { createStyles } from '@/hooks/useTheme';

const SIZE = 36;

/** A filled circle in `tone`, or a dashed outline without one. */
export function CareIcon({ type, tone }: { type: EventType; tone?: Tone }): ReactElement {
  const styles = useStyles();
  const { icon } = EVENT_ICONS[type];
  if (tone) return <IconTile icon={icon} tone={tone} size={SIZE} isRound />;
  return (
    <View style={styles.outline}>
      <Icon name={icon} size={18} color="onSurfaceMuted" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlTrack,
  },
}));
