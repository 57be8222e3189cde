import { findGuide } from '@hoofnote/guides/guides';
import type { GuideContent, GuideId } from '@hoofnote/guides/types';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GUIDE_ENTRIES } from '@/constants/guides';
import { buildGuideRoute } from '@/constants/routes';
import { useUser } from '@/hooks/useUser';

/** Counts the emergencies, vaccines or seasons, without the general sections. */
function countEntries({ sections }: GuideContent): number {
  return sections.filter((section) => section.doNow ?? section.vaccineName ?? section.season).length;
}

/** `isDetailed` is the form of the Guides list, with the guide's summary and its number of entries. */
export function GuideRow({ id, isDetailed }: { id: GuideId; isDetailed?: boolean }): ReactElement | null {
  const guide = findGuide(id, useUser().units);
  if (!guide) return null;
  const { topics, entryLabel, ...icon } = GUIDE_ENTRIES[id];
  return (
    <ListRow
      title={guide.title}
      subtitle={isDetailed ? guide.summary : topics}
      leading={<IconTile {...icon} size={isDetailed ? 56 : undefined} />}
      onPress={() => router.navigate(buildGuideRoute({ id }))}
    >
      {isDetailed && <Badge tone={icon.tone} label={`${countEntries(guide)} ${entryLabel}`} />}
    </ListRow>
  );
}
