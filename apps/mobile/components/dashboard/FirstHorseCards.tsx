import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { NoHorsesState } from '@/components/horses/NoHorsesState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { Column } from '@/components/ui/Stack';
import { ROUTES } from '@/constants/routes';

export function FirstHorseCards(): ReactElement {
  return (
    <Column gap="md">
      <NoHorsesState />
      <RowCard>
        <ListRow
          title="Guides"
          subtitle="Emergencies, vaccines, deworming"
          leading={<IconTile icon="book-open-outline" tone="teal" />}
          onPress={() => router.navigate(ROUTES.guides)}
        />
      </RowCard>
    </Column>
  );
}
