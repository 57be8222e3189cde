import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useExportButton } from '@/hooks/useExportButton';
import type { HealthEventFilter } from '@/lib/database/healthEvents';

/** A header pill that exports and shares the events that match `filter`. */
export function ExportButton({ filter }: { filter: HealthEventFilter }): ReactElement {
  const state = useExportButton(filter);
  return <Button variant="header" shape="pill" icon="export-variant" label="Export CSV" {...state} />;
}
