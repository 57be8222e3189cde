import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ROUTES } from '@/constants/routes';

/** Has no lock, because an export stays downloadable after Pro has lapsed. */
export function RecentExportsRow(): ReactElement {
  return (
    <ListRow
      title="Recent exports"
      subtitle="CSV files, kept for 30 days"
      leading={<IconTile icon="file-table-outline" tone="violet" />}
      onPress={() => router.navigate(ROUTES.exports)}
    />
  );
}
