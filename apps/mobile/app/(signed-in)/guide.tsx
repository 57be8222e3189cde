import { findVaccine } from '@hoofnote/domain/vaccines';
import { findGuide } from '@hoofnote/guides/guides';
import type { GuideSection } from '@hoofnote/guides/types';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { GuideSectionCard } from '@/components/guides/GuideSectionCard';
import { SourcesCard } from '@/components/guides/SourcesCard';
import { VaccineCard } from '@/components/guides/VaccineCard';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { GuideParams } from '@/constants/routes';
import { useUser } from '@/hooks/useUser';
import { groupSections } from '@/lib/guides/sectionGroups';

function renderSection(section: GuideSection): ReactElement {
  const vaccine = findVaccine(section.vaccineName ?? null);
  if (vaccine) return <VaccineCard key={section.id} section={section} vaccine={vaccine} />;
  return <GuideSectionCard key={section.id} section={section} />;
}

/** The Vaccination Guide, the Deworming Rotation, or one of the assistant's articles. */
export default function GuideScreen(): ReactElement {
  const { id, sectionId } = useLocalSearchParams<GuideParams>();
  const guide = findGuide(id, useUser().units);
  if (!guide) return <PlaceholderScreen title="Guides" />;
  return (
    <ScrollScreen header={<ScreenHeader title={guide.title} />}>
      {groupSections(guide.sections, sectionId).map(({ title, sections }, index) => (
        <Fragment key={index}>
          {title && <SectionHeader title={title} />}
          {sections.map(renderSection)}
        </Fragment>
      ))}
      <SourcesCard guide={guide} />
    </ScrollScreen>
  );
}
