import type { ReactElement } from 'react';

import { AccountActions } from '@/components/settings/AccountActions';
import { AccountCard } from '@/components/settings/AccountCard';
import { NextRemindersSection } from '@/components/settings/NextRemindersSection';
import { ReminderProblemBanner } from '@/components/settings/ReminderProblemBanner';
import { ReminderSettingsCard } from '@/components/settings/ReminderSettingsCard';
import { UnitsCard } from '@/components/settings/UnitsCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';

export default function SettingsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <SectionHeader title="Reminders" />
      <ReminderProblemBanner />
      <ReminderSettingsCard />
      <NextRemindersSection />
      <SectionHeader title="Units and currency" />
      <UnitsCard />
      <SectionHeader title="Account" />
      <AccountCard />
      <AccountActions />
    </ScrollScreen>
  );
}
