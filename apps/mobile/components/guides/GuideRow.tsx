import { joinDetails } from '@hoofnote/domain/text';
import { findGuide } from '@hoofnote/guides/guides';
import type { GuideId } from '@hoofnote/guides/types';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { buildGuideRoute, GUIDE_ENTRIES } from '@/constants/guides';
import { SPACING } from '@/constants/theme';
import { useUser } from '@/hooks/useUser';

/** `isDetailed` is the form of the Guides list, with the guide's summary and the start of its contents. */
export function GuideRow({ id, isDetailed }: { id: GuideId; isDetailed?: boolean }): ReactElement | null {
  const guide = findGuide(id, useUser().units);
  if (!guide) return null;
  const { topics, ...icon } = GUIDE_ENTRIES[id];
  return (
    <ListRow
      title={guide.title}
      subtitle={isDetailed ? guide.summary : topics}
      leading={<IconTile {...icon} size={isDetailed ? 56 : undefined} />}
      onPress={() => router.navigate(buildGuideRoute({ id }))}
    >
      {isDetailed && (
        <AppText variant="label" color={icon.tone} numberOfLines={2} style={{ marginTop: SPACING.xs }}>
          {joinDetails(...guide.sections.map((section) => section.shortHeading ?? section.heading))}
        </AppText>
      )}
    </ListRow>
  );
}
