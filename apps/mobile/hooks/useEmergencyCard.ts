import { findGuide } from '@hoofnote/guides/guides';
import type { GuideContent, GuideSection, GuideUnits } from '@hoofnote/guides/types';
import { useState } from 'react';

interface EmergencyCard {
  guide: GuideContent;
  /** The sections that have a chip. */
  emergencies: GuideSection[];
  selectedSection: GuideSection | undefined;
  otherSections: GuideSection[];
  selectSection: (sectionId: string) => void;
}

/** The section `linkedId` comes first, so that it and its chip show without scrolling. */
export function useEmergencyCard(units: GuideUnits, linkedId?: string): EmergencyCard {
  const [selectedId, selectSection] = useState<string | null>(null);
  const guide = findGuide('emergency', units);
  if (!guide) throw new Error('The bundled guides lack the id "emergency".');
  const sections = [
    ...guide.sections.filter(({ id }) => id === linkedId),
    ...guide.sections.filter(({ id }) => id !== linkedId),
  ];
  const selectedSection = sections.find(({ id }) => id === selectedId) ?? sections[0];

  return {
    guide,
    emergencies: sections.filter((section) => section.shortHeading),
    selectedSection,
    otherSections: guide.sections.filter((section) => section !== selectedSection),
    selectSection,
  };
}
