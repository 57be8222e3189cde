import type { ReactElement } from 'react';

import { LocalExportRow } from '@/components/export/LocalExportRow';
import { StoredExportRow } from '@/components/export/StoredExportRow';
import { StoredExportsState } from '@/components/export/StoredExportsState';
import { buildBlockItem, buildSectionItems } from '@/components/ui/listItems';
import { ListScreen } from '@/components/ui/ListScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExportsScreen } from '@/hooks/useExportsScreen';

export default function ExportsScreen(): ReactElement {
  const { query, localExports, storedExports, serverState, retry } = useExportsScreen();
  const serverStateCard = <StoredExportsState state={serverState} onRetry={retry} />;
  const items = [
    ...buildSectionItems(
      'local',
      localExports.length > 0 ? { title: 'On this phone' } : null,
      localExports,
      (savedExport) => <LocalExportRow savedExport={savedExport} />,
    ),
    ...buildSectionItems(
      'stored',
      storedExports.length > 0 ? { title: 'Backed up', detail: 'Last 30 days' } : null,
      storedExports,
      (file) => <StoredExportRow file={file} />,
    ),
    ...(serverState === 'loaded' ? [] : [buildBlockItem('serverState', serverStateCard)]),
  ];
  return (
    <ListScreen
      header={<ScreenHeader title="Recent exports" />}
      query={query}
      items={items}
      empty={serverStateCard}
    />
  );
}
