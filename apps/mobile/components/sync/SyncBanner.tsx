import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Stack';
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
      <Row>
        <Icon name={banner.icon} size={16} color={color} />
        <AppText variant="label" color={color}>
          {banner.text}
        </AppText>
        {banner.needsAttention && <Icon name="chevron-right" size={16} color={color} />}
      </Row>
      {banner.progress !== undefined && (
        <ProgressBar fraction={banner.progress} color="accent" trackColor="headerOutline" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.inverseSurface,
  },
  attention: { backgroundColor: colors.warningContainer, borderWidth: 1, borderColor: colors.accent },
}));
