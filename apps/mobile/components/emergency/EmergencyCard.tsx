import type { GuideUnits } from '@hoofnote/guides/types';
import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { GuideSectionCard } from '@/components/guides/GuideSectionCard';
import { SourcesCard } from '@/components/guides/SourcesCard';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useEmergencyCard } from '@/hooks/useEmergencyCard';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { AccountContent } from './AccountContent';
import { CallVetButton } from './CallVetButton';
import { MedicalAlertsCard } from './MedicalAlertsCard';
import { OtherVetsButton } from './OtherVetsButton';
import { VitalSignsCard } from './VitalSignsCard';

interface EmergencyCardProps {
  units: GuideUnits;
  sectionId?: string;
  /** False on the recovery screen, which replaces the navigator. */
  canNavigate: boolean;
  onBack: () => void;
}

/** Needs no account, database, network or navigator. */
export function EmergencyCard({ units, sectionId, canNavigate, onBack }: EmergencyCardProps): ReactElement {
  const { guide, emergencies, selectedSection, otherSections, selectSection } = useEmergencyCard(
    units,
    sectionId,
  );
  const scrollRef = useRef<ScrollView>(null);
  const isNarrowLayout = useIsNarrowLayout();

  function showSection(id: string): void {
    selectSection(id);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <>
      <ScreenHeader
        title="Emergency Card"
        subtitle={isNarrowLayout ? undefined : 'Works without signal'}
        gradient="emergency"
        onBack={onBack}
      >
        <AccountContent>
          <CallVetButton canNavigate={canNavigate} />
        </AccountContent>
      </ScreenHeader>
      <ChipScroller>
        <Row role="radiogroup" aria-label="Emergency">
          {emergencies.map(({ id, heading, shortHeading = heading }) => (
            <Chip
              key={id}
              label={shortHeading}
              isSelected={id === selectedSection?.id}
              onPress={() => showSection(id)}
            />
          ))}
        </Row>
      </ChipScroller>
    </>
  );
  return (
    <Screen header={header} isOutsideNavigator={!canNavigate}>
      {(contentStyle) => (
        <ScrollView
          ref={scrollRef}
          style={{ marginTop: SPACING.sm }}
          contentContainerStyle={[contentStyle, { gap: SPACING.md, paddingTop: SPACING.xs }]}
        >
          <AccountContent>
            <OtherVetsButton canNavigate={canNavigate} />
          </AccountContent>
          {selectedSection && <GuideSectionCard section={selectedSection} />}
          <AccountContent>
            <MedicalAlertsCard />
          </AccountContent>
          {guide.vitalSigns && <VitalSignsCard vitalSigns={guide.vitalSigns} />}
          <SectionHeader title="More first aid" />
          {otherSections.map((section) => (
            <GuideSectionCard key={section.id} section={section} />
          ))}
          <SourcesCard guide={guide} />
        </ScrollView>
      )}
    </Screen>
  );
}
