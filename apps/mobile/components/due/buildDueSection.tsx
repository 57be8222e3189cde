import { groupDueItems } from '@hoofnote/domain/dueGroups';

import { buildSectionItems, type ListItem } from '@/components/ui/listItems';
import type { SectionHeaderProps } from '@/components/ui/SectionHeader';
import type { DueItem } from '@/lib/database/dueItems';

import { DueGroupRow } from './DueGroupRow';

/** A heading and one row for each date and type. Empty when nothing is due. */
export function buildDueSection(
  heading: SectionHeaderProps,
  dueItems: DueItem[],
  { isHorseHidden = false } = {},
): ListItem[] {
  if (dueItems.length === 0) return [];
  return buildSectionItems(heading.title, heading, groupDueItems(dueItems), (group) => (
    <DueGroupRow group={group} isHorseHidden={isHorseHidden} />
  ));
}
