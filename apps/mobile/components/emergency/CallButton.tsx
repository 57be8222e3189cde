import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

interface CallButtonProps {
  icon: IconName;
  label: string;
  detail?: string;
  onPress?: () => void;
}

/** The Emergency Card's large button. The label is cut short, since it stays above the first aid. */
export function CallButton({ icon, label, detail, onPress }: CallButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint={detail}
      disabled={!onPress}
      onPress={onPress}
      style={useStyles().button}
    >
      <Icon name={icon} color="emergency" size={26} />
      <Column style={{ flexShrink: 1 }}>
        <AppText variant="compactTitle" color="emergency" numberOfLines={2}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="label" color="emergency" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.onHeader,
  },
}));
