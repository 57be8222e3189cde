import { formatCalendarDate } from '@hoofnote/domain/formatDates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TabHeader } from '@/components/ui/TabHeader';
import { ROUTES } from '@/constants/routes';
import { useLogActions } from '@/hooks/useLogActions';
import { useToday } from '@/hooks/useToday';

interface DashboardHeaderProps {
  title: string;
  subtitle?: string;
  hasHorses: boolean;
}

export function DashboardHeader({ title, subtitle, hasHorses }: DashboardHeaderProps): ReactElement {
  const { logRide, logHealthEvent } = useLogActions();
  return (
    <TabHeader
      overline={formatCalendarDate(useToday(), 'EEEE d MMM')}
      title={title}
      subtitle={subtitle}
      actions={
        <Button
          variant="emergency"
          shape="pill"
          icon="medical-bag"
          label="Emergency"
          onPress={() => router.navigate(ROUTES.emergency())}
        />
      }
    >
      {hasHorses && (
        <ButtonRow
          buttons={[
            { variant: 'accent', icon: 'horse-human', label: 'Log ride', onPress: logRide },
            {
              variant: 'header',
              icon: 'heart-plus-outline',
              label: 'Log health event',
              onPress: logHealthEvent,
            },
          ]}
        />
      )}
    </TabHeader>
  );
}
