import type { Horse } from '@hoofnote/domain/records';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useShareAction } from '@/hooks/useShareAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { shareHealthSummary } from '@/store/fileThunks';

export function HealthSummaryButton({ horse }: { horse: Horse }): ReactElement {
  const dispatch = useAppDispatch();
  const { units } = useUser();
  const state = useShareAction('summary', () => dispatch(shareHealthSummary(horse.id, units)));
  return <Button variant="tonal" icon="file-document-outline" label="Share health summary" {...state} />;
}
