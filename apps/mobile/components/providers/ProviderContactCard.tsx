import type { Provider } from '@hoofnote/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { ROUTES } from '@/constants/routes';
import { useContactLinks } from '@/hooks/useContactLinks';

export function ProviderContactCard({
  provider: { id, phone, email, notes },
}: {
  provider: Provider;
}): ReactElement {
  const { callPhone, writeEmail } = useContactLinks();
  return (
    <RowCard>
      {phone ? (
        <ListRow
          title="Call"
          subtitle={phone}
          leading={<IconTile icon="phone" tone="success" />}
          onPress={() => callPhone(phone)}
        />
      ) : (
        <ListRow
          title="Add a phone number"
          leading={<IconTile icon="phone-plus-outline" tone="success" />}
          onPress={() => router.navigate(ROUTES.providerForm({ id }))}
        />
      )}
      {email && (
        <ListRow
          title="Email"
          subtitle={email}
          leading={<IconTile icon="email-outline" tone="primary" />}
          onPress={() => writeEmail(email)}
        />
      )}
      {notes && (
        <ListRow
          title="Notes"
          subtitle={notes}
          leading={<IconTile icon="note-text-outline" tone="warning" />}
        />
      )}
    </RowCard>
  );
}
