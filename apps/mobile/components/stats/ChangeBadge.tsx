import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';

interface ChangeBadgeProps {
  change: number;
  formatAmount?: (amount: number) => string;
}

/** A decline is amber, because red is reserved for overdue care. */
export function ChangeBadge({ change, formatAmount = String }: ChangeBadgeProps): ReactElement {
  if (change === 0) return <Badge label="Same" />;
  const amount = formatAmount(Math.abs(change));
  return change > 0 ? (
    <Badge tone="success" label={`Up ${amount}`} />
  ) : (
    <Badge tone="warning" label={`Down ${amount}`} />
  );
}

export function RatingChangeBadge({ change }: { change: number }): ReactElement {
  return <ChangeBadge change={change} formatAmount={(amount) => amount.toFixed(1)} />;
}
