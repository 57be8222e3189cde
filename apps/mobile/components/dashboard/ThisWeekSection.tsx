import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatCalendarDate, formatDuration, formatRelativeDate } from '@hoofnote/domain/formatDates';
import { formatCount, joinDetails } from '@hoofnote/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useThisWeek } from '@/hooks/useThisWeek';
import { useToday } from '@/hooks/useToday';

export function ThisWeekSection(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { days, rideCount, totalMinutes, lastRide } = useThisWeek();

  return (
    <Column gap="sm">
      <SectionHeader
        title="This week"
        detail={joinDetails(formatCount(rideCount, 'ride'), rideCount > 0 && formatDuration(totalMinutes))}
        onPressDetail={() => router.navigate(ROUTES.rides)}
      />
      <Card>
        <Row gap="xs" style={styles.days}>
          {days.map(({ date, hasRide }) => (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatCalendarDate(date, 'EEEE')}: ${hasRide ? 'rode' : 'no ride'}`}
              style={styles.day}
            >
              <AppText
                variant={date === today ? 'badge' : 'caption'}
                color={date === today ? 'primary' : 'onSurfaceMuted'}
              >
                {formatCalendarDate(date, 'EEEEE')}
              </AppText>
              <View style={[styles.circle, date === today && styles.today, hasRide && styles.ridden]}>
                {hasRide && <Icon name="check" size={18} color="onPrimary" />}
              </View>
            </View>
          ))}
        </Row>
        <AppText variant="caption" color="onSurfaceVariant">
          {lastRide
            ? joinDetails(
                `Last ride: ${lastRide.horseName}`,
                formatRelativeDate(toCalendarDate(lastRide.startedAt), today),
                lastRide.discipline,
                formatDuration(lastRide.durationMin),
              )
            : 'Each day you ride gets a check mark.'}
        </AppText>
      </Card>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  days: { justifyContent: 'space-between', alignItems: 'flex-end' },
  day: { flex: 1, maxWidth: 38, alignItems: 'center', gap: 6 },
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  ridden: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
