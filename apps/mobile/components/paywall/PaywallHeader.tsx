import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatCalendarDate } from '@hoofnote/domain/formatDates';
import { FREE_LIMITS } from '@hoofnote/domain/plans';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeaderPanel } from '@/components/ui/HeaderPanel';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import type { PaywallReason } from '@/constants/routes';
import { RADII, SPACING } from '@/constants/theme';
import { goBack } from '@/hooks/goBack';
import { createStyles } from '@/hooks/useTheme';
import { useUser } from '@/hooks/useUser';

type Heading = [title: string, subtitle: string];

const DEFAULT_HEADING: Heading = ['Hoofnote Pro', 'The whole journal, without limits.'];
const HEADINGS: Record<PaywallReason, Heading> = {
  horse: ['Room for every horse', `The free plan holds ${FREE_LIMITS.horse} horses.`],
  ride: ['Room for every ride', `The free plan holds ${FREE_LIMITS.ride} rides.`],
  healthEvent: ['Room for every visit', `The free plan holds ${FREE_LIMITS.healthEvent} health events.`],
  stats: ['See your ride stats', 'Ride stats are part of Pro.'],
  recap: ['Your Year in the Saddle', 'The yearly recap card is part of Pro.'],
  export: ['Export your records', 'CSV export is part of Pro.'],
  assistant: ['Ask the assistant', 'The assistant is part of Pro.'],
  summary: ['Share a health summary', 'The PDF health summary is part of Pro.'],
};

export function PaywallHeader({ reason, isPro }: { reason?: PaywallReason; isPro: boolean }): ReactElement {
  const styles = useStyles();
  const { proExpiresAt } = useUser();
  const expiryDate = proExpiresAt && formatCalendarDate(toCalendarDate(proExpiresAt), 'd MMMM yyyy');
  // A link can carry any `reason`.
  const offer = reason && Object.hasOwn(HEADINGS, reason) ? HEADINGS[reason] : DEFAULT_HEADING;
  const [title, subtitle] = isPro ? ['You have Pro', `Your plan runs until ${expiryDate}.`] : offer;
  return (
    <>
      <HeaderPanel>
        <Row style={styles.topRow}>
          <Button variant="header" shape="circle" icon="close" label="Close" onPress={goBack} />
          <Row style={styles.badge}>
            <AppText variant="overline" color="onAccent">
              Pro
            </AppText>
          </Row>
        </Row>
        <Column gap="xs">
          <AppText variant="title" color="onHeader" role="heading">
            {title}
          </AppText>
          <AppText color="onHeaderVariant">{subtitle}</AppText>
        </Column>
      </HeaderPanel>
      {!isPro && expiryDate && (
        <Notice
          tone="warning"
          icon="history"
          text={`Your Pro plan ended on ${expiryDate}. You can still see and edit everything you logged.`}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  topRow: { justifyContent: 'space-between' },
  badge: {
    backgroundColor: colors.accent,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
  },
}));
