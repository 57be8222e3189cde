import type { CareStatus } from '@hoofnote/domain/careStatus';
import { describeLastCare, describeNextCare, getCareState } from '@hoofnote/domain/careSummary';
import { joinDetails } from '@hoofnote/domain/text';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';

import { CareIcon } from './CareIcon';
import { CARE_STYLES } from './careStyles';

/** Without `onLog` the row is read-only. */
export function CareRow({ status, onLog }: { status: CareStatus; onLog?: () => void }): ReactElement {
  const today = useToday();
  const { label, tone } = CARE_STYLES[getCareState(status, today)];
  const nextCare = status.nextDueDate && describeNextCare(status.nextDueDate, today);
  return (
    <ListRow
      title={status.title}
      subtitle={describeLastCare(status, today)}
      spokenDetails={joinDetails(nextCare, tone && label)}
      leading={<CareIcon type={status.type} tone={tone} />}
      badge={tone && <Badge label={label} tone={tone} />}
      trailing={!tone && onLog && <Icon name="plus" color="primary" />}
      onPress={onLog}
    >
      {nextCare && (
        <AppText variant="label" color="onSurfaceVariant">
          {nextCare}
        </AppText>
      )}
    </ListRow>
  );
}
