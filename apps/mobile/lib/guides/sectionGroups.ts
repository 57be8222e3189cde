import { findVaccine } from '@hoofnote/domain/vaccines';
import type { GuideSection } from '@hoofnote/guides/types';

interface SectionGroup {
  /** Null for sections that need no heading above them. */
  title: string | null;
  sections: GuideSection[];
}

function getGroupTitle({ vaccineName, season }: GuideSection): string | null {
  if (season) return 'Season by season';
  const vaccine = findVaccine(vaccineName ?? null);
  if (!vaccine) return null;
  return vaccine.group === 'core' ? 'Core vaccines' : 'Risk-based vaccines';
}

/** Groups consecutive seasons and vaccines. The section `linkedId`, if there is one, moves to the top. */
export function groupSections(sections: GuideSection[], linkedId?: string): SectionGroup[] {
  const groups: SectionGroup[] = [];
  for (const section of sections.filter(({ id }) => id !== linkedId)) {
    const lastGroup = groups.at(-1);
    const title = getGroupTitle(section) ?? (lastGroup?.title ? 'Good to know' : null);
    if (lastGroup?.title === title) lastGroup.sections.push(section);
    else groups.push({ title, sections: [section] });
  }

  const linkedSection = sections.find(({ id }) => id === linkedId);
  if (!linkedSection) return groups;
  return [
    { title: null, sections: [linkedSection] },
    ...groups.map((group) => ({ ...group, title: group.title ?? 'Also in this guide' })),
  ];
}
