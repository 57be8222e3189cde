import { findGuideSection } from '@hoofnote/guides/guides';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { buildGuideRoute } from '@/constants/routes';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';

/** Renders nothing for a `sectionId` that this version of the app lacks. */
export function GuideLink({ sectionId }: { sectionId: string }): ReactElement | null {
  const styles = useStyles();
  const match = findGuideSection(sectionId, useUser().units);
  if (!match) return null;
  const { guide, section } = match;
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${guide.title}: ${section.heading}`}
      onPress={() => router.navigate(buildGuideRoute({ id: guide.id, sectionId }))}
      style={styles.link}
    >
      <Icon name="book-open-outline" color="primary" />
      <Column fill>
        <AppText variant="label" color="primary">
          {section.heading}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {guide.title}
        </AppText>
      </Column>
      <Icon name="chevron-right" color="primary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryContainer,
  },
}));
