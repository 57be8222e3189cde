import { toCalendarDate } from '@hoofnote/domain/calendar';
import { formatDuration, formatRelativeDate } from '@hoofnote/domain/formatDates';
import { joinDetails } from '@hoofnote/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HorseAvatar } from '@/components/horses/HorseAvatar';
import { BackupBadge } from '@/components/sync/BackupBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { memoizeRow } from '@/components/ui/memoizeRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { ROUTES } from '@/constants/routes';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { RideItem } from '@/lib/database/rides';

export const RideRow = memoizeRow(function RideRow({
  ride,
  isHorseHidden,
}: {
  ride: RideItem;
  isHorseHidden?: boolean;
}): ReactElement {
  const styles = useStyles();
  const date = formatRelativeDate(toCalendarDate(ride.startedAt), useToday());
  const competition = ride.isCompetition && (ride.placing ?? 'Competition');
  return (
    <SwipeToDelete type="ride" id={ride.id} message="Ride deleted">
      <ListRow
        title={joinDetails(ride.discipline, formatDuration(ride.durationMin))}
        subtitle={joinDetails(!isHorseHidden && ride.horseName, date, ride.notes)}
        isSubtitlePreview
        spokenDetails={joinDetails(competition, `rated ${ride.rating} of 10`)}
        leading={<HorseAvatar color={ride.horseColor} photoUri={ride.horsePhotoUri} />}
        trailing={
          <View style={styles.rating}>
            <AppText variant="button" color="primary">
              {ride.rating}
            </AppText>
          </View>
        }
        onPress={() => router.navigate(ROUTES.rideForm({ id: ride.id }))}
      >
        {competition && <Badge tone="warning" icon="trophy" label={competition} />}
        <BackupBadge recordId={ride.id} />
      </ListRow>
    </SwipeToDelete>
  );
});

const useStyles = createStyles(({ colors }) => ({
  rating: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
