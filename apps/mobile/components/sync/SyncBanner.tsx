import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ROUTES } from '@/constants/routes';
import { RADII, SPACING } from '@/constants/theme';
import { useSyncBanner } from '@/hooks/useSyncBanner';
import { createStyles } from '@/hooks/useTheme';

export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const banner = useSyncBanner();
  if (!banner) return null;

  const color = banner.needsAttention ? 'warning' : 'onHeader';
  return (
    <Touchable
      accessibilityLabel={banner.text}
      aria-live="polite"
      onPress={() => router.navigate(ROUTES.backup)}
      style={[styles.banner, banner.needsAttention && styles.attention]}
    >
      <Icon name={banner.icon} size={16} color={color} />
      <AppText variant="label" color={color}>
        {banner.text}
      </AppText>
      {banner.needsAttention && <Icon name="chevron-right" size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.inverseSurface,
  },
  attention: { backgroundColor: colors.warningContainer, borderWidth: 1, borderColor: colors.accent },
}));
